import { act, fireEvent, screen } from "@testing-library/react-native";

import { receiveEvent } from "../../../dev/fakes/adapters/webSocket";
import { refuseField } from "../../../dev/fakes/api/responses";
import {
  buildAgentAccount,
  buildGuest,
} from "../../../dev/fakes/factories/accounts";
import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";
import {
  fillField,
  pressButton,
  pressRadio,
} from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";
import { failStorageWrites } from "../../../dev/jest/visitScreens";

const buildVisitAt = (address, overrides) =>
  buildVisit({ property: buildProperty({ address }), ...overrides });

const renderList = (options) => {
  const visits = [
    buildVisitAt("55 Downey St", { note: "Damp basement" }),
    buildVisitAt("87 Delmar St", { scores: { light: 3 } }),
    buildVisitAt("1428 Waller St", {
      scores: { light: 5 },
      status: "shortlisted",
    }),
  ];
  return renderApp({ tab: "VisitList", data: { visits }, ...options });
};

const listAddresses = () =>
  screen.queryAllByText(/^\d+ \w+ St$/).map((text) => text.props.children);

it("offers the map to a buyer without visits", async () => {
  await renderList({ data: { visits: [] } });

  expect(
    screen.getByText("Record your first visit from the map."),
  ).toBeOnTheScreen();
});

it("opens the map from the empty state", async () => {
  await renderList({ data: { visits: [] } });

  await pressButton("Open the map");

  expect(await screen.findByText("Add the first home here")).toBeOnTheScreen();
});

it("downloads only the thumbnail of a row's photo", async () => {
  const { adapters, fakeApi } = await renderList();
  fakeApi.data.visits.push(
    buildVisitAt("12 Alder St", { photos: [buildPhoto()] }),
  );

  await act(async () => receiveEvent(adapters, "visits"));
  await screen.findByText("12 Alder St");

  const requests = fakeApi.getRequests("GET /photos/:id");
  expect(requests.map(({ query }) => query.size)).toEqual(["thumbnail"]);
});

it("offers a guest an account", async () => {
  await renderApp({ tab: "VisitList", user: buildGuest() });

  expect(
    screen.getByRole("button", { name: "Create account" }),
  ).toBeOnTheScreen();
});

describe("for an agent, who has no My homes tab", () => {
  const openFromAccount = async () => {
    await renderList({ user: buildAgentAccount(), tab: "Account" });
    await pressButton("My homes");
  };

  it("opens from Account", async () => {
    await openFromAccount();

    expect(listAddresses()).toHaveLength(3);
  });

  it("returns to Account", async () => {
    await openFromAccount();

    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Account" })).toBeOnTheScreen();
  });
});

describe("ranking", () => {
  it("sorts by score, with unscored visits last", async () => {
    await renderList();

    await pressButton("Sort by score");

    expect(listAddresses()).toEqual([
      "1428 Waller St",
      "87 Delmar St",
      "55 Downey St",
    ]);
  });

  it("undoes a sort", async () => {
    await renderList();
    await pressButton("Sort by score");

    await pressButton("Undo");

    expect(listAddresses()).toEqual([
      "55 Downey St",
      "87 Delmar St",
      "1428 Waller St",
    ]);
  });

  it.each([
    ["Move up", ["87 Delmar St", "55 Downey St", "1428 Waller St"]],
    ["Move down", ["55 Downey St", "1428 Waller St", "87 Delmar St"]],
  ])(
    "performs the accessibility action %p",
    async (actionName, expectedAddresses) => {
      await renderList();

      fireEvent(screen.getByText("87 Delmar St"), "accessibilityAction", {
        nativeEvent: { actionName },
      });
      await screen.findByText(/^Moved to/);

      expect(listAddresses()).toEqual(expectedAddresses);
    },
  );

  it("keeps the old order and says so if the new one cannot be stored", async () => {
    const { adapters } = await renderList();
    failStorageWrites(adapters);

    await pressButton("Sort by score");

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(listAddresses()).toEqual([
      "55 Downey St",
      "87 Delmar St",
      "1428 Waller St",
    ]);
  });
});

describe("search", () => {
  it("finds a visit by its note", async () => {
    await renderList();
    await pressButton("Search and filter");

    await fillField("Search addresses and notes", "damp");

    expect(listAddresses()).toEqual(["55 Downey St"]);
  });

  it("offers the whole list again when no visit has the status", async () => {
    await renderList();
    await pressButton("Search and filter");
    await pressRadio("Passed");

    await pressButton("Show all homes");

    expect(listAddresses()).toHaveLength(3);
  });
});

it("deletes a row after confirmation", async () => {
  await renderList();

  await pressButton("Move or delete 87 Delmar St");
  await pressButton("Delete");
  await pressButton("Delete visit");

  expect(listAddresses()).toEqual(["55 Downey St", "1428 Waller St"]);
});

it("uploads a failed photo again from its retry badge", async () => {
  const visit = buildVisit({ syncState: "local", photos: [buildPhoto()] });
  const { fakeApi } = await renderList({
    data: { visits: [visit], properties: [visit.property] },
    handlers: { "POST /photos": refuseField("file", "invalid_image") },
  });
  await screen.findByText("Retry 1 photo");

  await pressButton("Retry 1 photo");

  expect(fakeApi.getRequests("POST /photos")).toHaveLength(2);
});

it("exports the visits as a CSV file while offline", async () => {
  const { adapters } = await renderList({ isOnline: false });

  await pressButton("Share or export");
  await pressButton(/Export as CSV/);

  expect(adapters.fileSharing.shareCsvFile).toHaveBeenCalledWith(
    expect.stringMatching(/^my-homes-.+\.csv$/),
    expect.stringContaining("3,1428 Waller St,"),
  );
});
