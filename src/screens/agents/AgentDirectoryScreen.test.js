import { screen, userEvent } from "@testing-library/react-native";

import { buildPage } from "../../../dev/fakes/api/responses";
import { buildAgent } from "../../../dev/fakes/factories/agents";
import { fillField, pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const DANA = buildAgent({ reviewCount: 8, followerCount: 1200 });
const PRIYA = buildAgent({ displayName: "Priya Nair" });

const renderDirectory = (listAgents = () => [DANA]) =>
  renderApp({
    route: "AgentDirectory",
    data: { agents: [DANA, PRIYA] },
    handlers: { "GET /agents": ({ query }) => buildPage(listAgents(query)) },
  });

const enterSearch = (text) => fillField("Name or brokerage", text);

it("shows an agent's reviews and followers", async () => {
  await renderDirectory();

  expect(
    await screen.findByText("8 reviews · 1,200 followers"),
  ).toBeOnTheScreen();
});

it("searches for the trimmed text", async () => {
  await renderDirectory(({ q }) => (q === "Priya" ? [PRIYA] : [DANA]));

  await enterSearch(" Priya ");

  expect(await screen.findByText("Priya Nair")).toBeOnTheScreen();
});

it("says when no agent matches", async () => {
  await renderDirectory(({ q }) => (q ? [] : [DANA]));

  await enterSearch("Zed");

  expect(await screen.findByText("No agents found")).toBeOnTheScreen();
});

it("filters to followed agents", async () => {
  await renderDirectory(({ onlyFollowed }) =>
    onlyFollowed ? [PRIYA] : [DANA],
  );

  await userEvent.press(screen.getByRole("radio", { name: "Following" }));

  expect(await screen.findByText("Priya Nair")).toBeOnTheScreen();
});

it("opens an agent's profile", async () => {
  await renderDirectory();

  await pressButton(/Dana Reyes/);

  expect(await screen.findByText("DRE 01234567")).toBeOnTheScreen();
});
