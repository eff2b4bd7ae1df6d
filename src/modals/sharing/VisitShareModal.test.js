import { screen, waitFor } from "@testing-library/react-native";

import { neverRespond, refuseWith } from "../../../dev/fakes/api/responses";
import { buildShareLink } from "../../../dev/fakes/factories/shareLinks";
import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";
import { pressButton, pressSwitch } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const syncedVisit = buildVisit();

const openShareSheet = async ({
  visit = syncedVisit,
  shareLinks,
  ...options
} = {}) => {
  const app = await renderApp({
    route: "VisitDetail",
    params: { visitId: visit.id },
    data: { visits: [visit], properties: [visit.property], shareLinks },
    ...options,
  });
  await pressButton("Share");
  return app;
};

it("withholds notes by default", async () => {
  const { fakeApi } = await openShareSheet();

  await pressButton("Copy link");

  expect(fakeApi.getRequests("POST /shares")[0].body).toEqual({
    targetType: "visit",
    targetId: syncedVisit.id,
    showsPhotosAndScores: true,
    showsListingAttributes: true,
    showsNotes: false,
  });
});

it.each([
  ["Photos and scores", { showsPhotosAndScores: false }],
  ["Price and size", { showsListingAttributes: false }],
  ["My notes", { showsNotes: true }],
])("applies the %p switch to the link", async (name, expectedOptions) => {
  const { fakeApi } = await openShareSheet();

  await pressSwitch(name);
  await pressButton("Copy link");

  expect(fakeApi.getRequests("POST /shares")[0].body).toMatchObject(
    expectedOptions,
  );
});

it.each([
  ["Copy link", "copyText"],
  ["Send link", "shareText"],
])("passes the URL to the phone on %p", async (name, adapterMethod) => {
  const { adapters, fakeApi } = await openShareSheet();

  await pressButton(name);

  expect(adapters.textSharing[adapterMethod]).toHaveBeenCalledWith(
    fakeApi.data.shareLinks[0].url,
  );
});

it("stops saying Copied when an option changes", async () => {
  await openShareSheet();
  await pressButton("Copy link");
  await screen.findByRole("button", { name: "Copied" });

  await pressSwitch("My notes");

  expect(screen.getByRole("button", { name: "Copy link" })).toBeOnTheScreen();
});

it("revokes an existing link", async () => {
  const link = buildShareLink({
    targetType: "visit",
    targetId: syncedVisit.id,
  });
  await openShareSheet({ shareLinks: [link] });

  await pressButton("Revoke");
  await pressButton("Revoke link");

  await waitFor(() =>
    expect(screen.queryByText(/^Link from/)).not.toBeOnTheScreen(),
  );
});

it("says when the existing links fail to load", async () => {
  await openShareSheet({
    handlers: { "GET /shares": refuseWith(500, "error") },
  });

  expect(
    await screen.findByText(/earlier links didn't load/),
  ).toBeOnTheScreen();
});

it("fails at once when offline", async () => {
  await openShareSheet({ isOnline: false });

  await pressButton("Copy link");

  expect(
    await screen.findByText("You're offline — try again when connected."),
  ).toBeOnTheScreen();
});

it("waits for the photos of an unsynced visit", async () => {
  await openShareSheet({
    visit: buildVisit({
      syncState: "local",
      photos: [buildPhoto(), buildPhoto()],
    }),
    handlers: { "POST /photos": neverRespond },
  });

  expect(screen.getByText("Waiting for 2 photos to upload.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send link" })).toBeDisabled();
});
