import { AxiosError } from "axios";

import { createFakeAdapters } from "../../../dev/fakes/adapters";
import { createFakeApi } from "../../../dev/fakes/api";
import { refuseWith } from "../../../dev/fakes/api/responses";
import {
  buildBuyer,
  buildCredentials,
} from "../../../dev/fakes/factories/accounts";
import { buildVisit } from "../../../dev/fakes/factories/visits";
import { storeVisits } from "../../../dev/fakes/storeVisits";
import { selectUser } from "../../redux/sessionSlice";
import { createStore } from "../../redux/store";
import { selectVisits } from "../../redux/visitsSlice";

import { createSession } from "./session";

const user = buildBuyer();
let fakeApi;
let adapters;

const launchApp = async () => {
  const store = createStore(adapters.keyValueStorage);
  const session = createSession({ adapters, store });
  await session.restore();
  return {
    session,
    getUser: () => selectUser(store.getState()),
    getVisits: () => selectVisits(store.getState()),
  };
};

const launchSignedIn = async () => {
  const app = await launchApp();
  await app.session.start(buildCredentials(user));
  return app;
};

const listUserKeys = async () => {
  const keys = await adapters.keyValueStorage.getAllKeys();
  return keys.filter((key) => key.includes(user.id));
};

jest.useFakeTimers();

beforeEach(() => {
  fakeApi = createFakeApi({ user });
  adapters = createFakeAdapters({ httpAdapter: fakeApi.httpAdapter });
});

describe("restore", () => {
  it("resumes the stored session while offline", async () => {
    await launchSignedIn();
    adapters.network.setOnline(false);

    const { getUser } = await launchApp();

    expect(getUser()).toEqual(user);
  });

  it("ignores a token that outlived an uninstall", async () => {
    await adapters.tokenStorage.saveToken("refresh-token");

    const { getUser } = await launchApp();

    expect(getUser()).toBeNull();
  });

  it("keeps the credentials after a failed read of the secure store", async () => {
    await launchSignedIn();
    jest
      .spyOn(adapters.tokenStorage, "loadToken")
      .mockRejectedValueOnce(new Error("locked"));
    await launchApp();

    const { getUser } = await launchApp();

    expect(getUser()).toEqual(user);
  });
});

describe("a 401", () => {
  const refuseAsProxy = () => {
    throw new AxiosError("401", null, null, null, {
      status: 401,
      data: "<html>",
    });
  };

  it.each([
    [
      "from our server signs the user out",
      refuseWith(401, "session_ended"),
      null,
    ],
    ["from a proxy signs nobody out", refuseAsProxy, user],
  ])("%s", async (_name, handler, expectedUser) => {
    const { session, getUser } = await launchSignedIn();
    fakeApi.setHandlers({ "GET /account": handler });

    await expect(session.getServices().api.getAccount()).rejects.toThrow();

    expect(getUser()).toEqual(expectedUser);
  });
});

describe("signOut", () => {
  it("revokes the session on the server", async () => {
    const { session } = await launchSignedIn();

    await session.signOut();

    expect(fakeApi.getRequests("POST /auth/logout")).toMatchObject([
      { body: { refresh: `refresh-${user.id}` } },
    ]);
  });

  it("clears the token while offline", async () => {
    const { session } = await launchSignedIn();
    adapters.network.setOnline(false);

    await session.signOut();

    expect(await adapters.tokenStorage.loadToken()).toBeNull();
  });

  it("is not undone by a late copy of the user", async () => {
    const { session, getUser } = await launchSignedIn();
    await session.signOut();

    await session.updateUser(user);

    expect(getUser()).toBeNull();
  });

  it.each([
    ["keeps an unsynced visit for its owner", user, 1],
    ["hides an unsynced visit from another user", buildBuyer(), 0],
  ])("%s", async (_name, nextUser, expectedCount) => {
    adapters.network.setOnline(false);
    await storeVisits(adapters, user.id, [buildVisit({ syncState: "local" })]);
    const { session, getVisits } = await launchSignedIn();

    await session.signOut();
    await session.start(buildCredentials(nextUser));

    expect(getVisits()).toHaveLength(expectedCount);
  });
});

describe("deleteAccount", () => {
  it.each([
    ["succeeds", () => {}],
    ["was already done", refuseWith(401, "session_ended")],
  ])("erases local data when the deletion %s", async (_name, handler) => {
    const { session } = await launchSignedIn();
    await session
      .getServices()
      .draftStorage.saveDraft("review", { body: "Bright" });
    fakeApi.setHandlers({ "DELETE /account": handler });

    await session.deleteAccount();

    expect(await listUserKeys()).toEqual([]);
  });

  it("keeps local data when the server cannot be reached", async () => {
    const { session } = await launchSignedIn();
    await session
      .getServices()
      .draftStorage.saveDraft("review", { body: "Bright" });
    adapters.network.setOnline(false);

    await expect(session.deleteAccount()).rejects.toThrow();

    expect(await listUserKeys()).toContain(`users/${user.id}/drafts/review`);
  });
});
