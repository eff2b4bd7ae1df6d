import { screen, userEvent } from "@testing-library/react-native";

import { neverRespond } from "../../../dev/fakes/api/responses";
import { buildGuest } from "../../../dev/fakes/factories/accounts";
import { buildAgent } from "../../../dev/fakes/factories/agents";
import { buildReview } from "../../../dev/fakes/factories/reviews";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderFeed = (options) => renderApp({ tab: "Feed", ...options });

it("shows the reviews of followed agents", async () => {
  await renderFeed({ data: { feedReviews: [buildReview()] } });

  expect(await screen.findByText("731 Ashbury St")).toBeOnTheScreen();
});

it("counts the followed agents", async () => {
  await renderFeed({
    data: { followedAgentIds: [buildAgent().id, buildAgent().id] },
  });

  expect(await screen.findByText("From 2 agents you follow")).toBeOnTheScreen();
});

it("fills an empty feed after following a suggested agent", async () => {
  const { fakeApi } = await renderFeed({ data: { agents: [buildAgent()] } });
  const followButton = await screen.findByRole("button", { name: "Follow" });
  fakeApi.data.feedReviews = [buildReview()];

  await userEvent.press(followButton);

  expect(await screen.findByText("731 Ashbury St")).toBeOnTheScreen();
});

it("opens the directory", async () => {
  await renderFeed();

  await pressButton("Find agents");

  expect(await screen.findByText("No agents yet")).toBeOnTheScreen();
});

it("offers a guest an account", async () => {
  await renderFeed({ user: buildGuest() });

  expect(
    screen.getByRole("button", { name: "Create account" }),
  ).toBeOnTheScreen();
});

it("shows a skeleton while loading", async () => {
  await renderFeed({ handlers: { "GET /feed": neverRespond } });

  expect(
    screen.getByRole("progressbar", { name: "Loading" }),
  ).toBeOnTheScreen();
});

it("offers Retry when offline", async () => {
  await renderFeed({ isOnline: false });

  expect(
    await screen.findByRole("button", { name: "Retry" }),
  ).toBeOnTheScreen();
});
