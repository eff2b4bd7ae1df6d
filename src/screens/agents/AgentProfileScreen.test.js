import { act, screen } from "@testing-library/react-native";

import {
  buildAgentAccount,
  buildGuest,
} from "../../../dev/fakes/factories/accounts";
import { buildAgent } from "../../../dev/fakes/factories/agents";
import { buildReview } from "../../../dev/fakes/factories/reviews";
import { completeAccountCreation } from "../../../dev/jest/accountScreens";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderProfile = ({ agent = buildAgent(), data, ...options } = {}) =>
  renderApp({
    route: "AgentProfile",
    params: { agentId: agent.id },
    data: { agents: [agent], ...data },
    ...options,
  });

const renderOwnProfile = () => {
  const user = buildAgentAccount();
  return renderProfile({ user, agent: buildAgent({ id: user.id }) });
};

const findButton = (name) => screen.findByRole("button", { name });

it.each([
  [true, "Verified agent"],
  [false, "Not verified yet"],
])("shows verified=%p as %p", async (verified, expectedLabel) => {
  await renderProfile({ agent: buildAgent({ verified }) });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it("lists the agent's reviews", async () => {
  await renderProfile({ data: { reviews: [buildReview()] } });

  expect(await screen.findByText("731 Ashbury St")).toBeOnTheScreen();
});

it("follows the agent", async () => {
  await renderProfile();

  await pressButton("Follow");

  expect(await findButton("Following")).toBeOnTheScreen();
});

it("unfollows the agent", async () => {
  const agent = buildAgent();
  await renderProfile({ agent, data: { followedAgentIds: [agent.id] } });

  await pressButton("Following");

  expect(await findButton("Follow")).toBeOnTheScreen();
});

it("refuses to follow when offline", async () => {
  const { adapters } = await renderProfile();
  await findButton("Follow");
  await act(async () => adapters.network.setOnline(false));

  await pressButton("Follow");

  expect(
    await screen.findByText("You're offline — try again when connected."),
  ).toBeOnTheScreen();
});

it("follows the agent after a guest upgrades", async () => {
  await renderProfile({ user: buildGuest() });
  await pressButton("Follow");

  await completeAccountCreation();

  expect(await findButton("Following")).toBeOnTheScreen();
});

it("invites an owner without followers to share the profile", async () => {
  await renderOwnProfile();

  await pressButton(/Find your first follower/);

  expect(await screen.findByText("Share this profile")).toBeOnTheScreen();
});

it("opens Stats for the owner", async () => {
  await renderOwnProfile();

  await pressButton("Stats");

  expect(await screen.findByText("Total reads")).toBeOnTheScreen();
});
