import { screen } from "@testing-library/react-native";

import { buildPage } from "../../../dev/fakes/api/responses";
import { buildAgent } from "../../../dev/fakes/factories/agents";
import {
  fillField,
  pressButton,
  pressRadio,
} from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const dana = buildAgent({ reviewCount: 8, followerCount: 1200 });
const priya = buildAgent({ displayName: "Priya Nair" });

const renderDirectory = (listAgents = () => [dana]) =>
  renderApp({
    route: "AgentDirectory",
    data: { agents: [dana, priya] },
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
  await renderDirectory(({ q }) => (q === "Priya" ? [priya] : [dana]));

  await enterSearch(" Priya ");

  expect(await screen.findByText("Priya Nair")).toBeOnTheScreen();
});

it("says when no agent matches", async () => {
  await renderDirectory(({ q }) => (q ? [] : [dana]));

  await enterSearch("Zed");

  expect(await screen.findByText("No agents found")).toBeOnTheScreen();
});

it("filters to followed agents", async () => {
  await renderDirectory(({ onlyFollowed }) =>
    onlyFollowed ? [priya] : [dana],
  );

  await pressRadio("Following");

  expect(await screen.findByText("Priya Nair")).toBeOnTheScreen();
});

it("opens an agent's profile", async () => {
  await renderDirectory();

  await pressButton(/Dana Reyes/);

  expect(await screen.findByText("DRE 01234567")).toBeOnTheScreen();
});
