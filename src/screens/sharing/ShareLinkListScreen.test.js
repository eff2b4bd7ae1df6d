import { screen } from "@testing-library/react-native";

import { neverRespond, refuseWith } from "../../../dev/fakes/api/responses";
import { buildShareLink } from "../../../dev/fakes/factories/shareLinks";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const link = buildShareLink({
  targetType: "visit",
  title: "1428 Waller St",
  showsPhotosAndScores: true,
  showsNotes: true,
  expiresAt: "2026-04-04T12:00:00Z",
});

const renderLinkList = (options) =>
  renderApp({
    route: "ShareLinkList",
    data: { shareLinks: [link] },
    ...options,
  });

it("says what each link shows and when it ends", async () => {
  await renderLinkList();

  expect(await screen.findByText("1428 Waller St")).toBeOnTheScreen();
  expect(screen.getByText("Shows photos, scores, notes")).toBeOnTheScreen();
  expect(screen.getByText(/^Works until Apr 4/)).toBeOnTheScreen();
});

it("copies a link", async () => {
  const { adapters } = await renderLinkList();

  await pressButton("Copy link to 1428 Waller St");

  expect(adapters.textSharing.copyText).toHaveBeenCalledWith(link.url);
});

it("removes a link after the revocation is confirmed", async () => {
  await renderLinkList();

  await pressButton("Revoke link to 1428 Waller St");
  await pressButton("Revoke link");

  expect(await screen.findByText("No shared links")).toBeOnTheScreen();
});

it("keeps a link when the revocation is canceled", async () => {
  const { fakeApi } = await renderLinkList();

  await pressButton("Revoke link to 1428 Waller St");
  await pressButton("Cancel");

  expect(fakeApi.getRequests("DELETE /shares/:token")).toEqual([]);
});

it("reports a failed revocation", async () => {
  await renderLinkList({
    handlers: { "DELETE /shares/:token": refuseWith(500, "error") },
  });

  await pressButton("Revoke link to 1428 Waller St");
  await pressButton("Revoke link");

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

it("leads to the map when there are no links", async () => {
  await renderLinkList({ data: { shareLinks: [] } });

  await pressButton("Open the map");

  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

it("shows a skeleton while loading", async () => {
  await renderLinkList({ handlers: { "GET /shares": neverRespond } });

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("offers a retry when offline", async () => {
  await renderLinkList({ isOnline: false });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeEnabled();
});
