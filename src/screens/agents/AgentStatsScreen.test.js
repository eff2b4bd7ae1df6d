import { screen } from "@testing-library/react-native";

import { buildAgentAccount } from "../../../dev/fakes/factories/accounts";
import { buildAgentStats } from "../../../dev/fakes/factories/agents";
import { buildOwnReview } from "../../../dev/fakes/factories/reviews";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderStats = (data) =>
  renderApp({ user: buildAgentAccount(), route: "AgentStats", data });

it("shows the total reads and followers", async () => {
  await renderStats({
    agentStats: buildAgentStats({ totalReadCount: 1284, followerCount: 212 }),
  });

  expect(await screen.findByText("1,284")).toBeOnTheScreen();
  expect(screen.getByText("212")).toBeOnTheScreen();
});

it("sums the charted reads", async () => {
  await renderStats({
    agentStats: buildAgentStats({ readCounts: [3, 26, 1] }),
  });

  expect(await screen.findByText("30 in 3 days")).toBeOnTheScreen();
});

it("describes a bar to a screen reader", async () => {
  await renderStats({
    agentStats: buildAgentStats({ readCounts: [3, 26, 1] }),
  });

  expect(
    await screen.findByRole("img", { name: "Mar 11, 2025: 26 reads" }),
  ).toBeOnTheScreen();
});

it("opens a review from its read count", async () => {
  await renderStats({ reviews: [buildOwnReview({ readCount: 412 })] });

  await pressButton(/412/);

  expect(await screen.findByText("South-facing living room")).toBeOnTheScreen();
});

it("points an agent without reviews to the map", async () => {
  await renderStats();

  expect(
    await screen.findByRole("button", { name: "Open the map" }),
  ).toBeOnTheScreen();
});
