import { screen } from "@testing-library/react-native";

import { buildAgent } from "../../../dev/fakes/factories/agents";
import { buildProperty } from "../../../dev/fakes/factories/properties";
import { pressButton, pressRadio } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const agent = buildAgent();

const openPicker = async (agents) => {
  const app = await renderApp({
    route: "AskAgent",
    params: { property: buildProperty(), question: "How old is the roof?" },
    data: { agents },
  });
  await pressRadio(/Choose an agent/);
  return app;
};

it("addresses the question to the chosen agent", async () => {
  const { fakeApi } = await openPicker([agent]);

  await pressButton("Choose Dana Reyes");
  await pressButton("Send question");

  expect(fakeApi.getRequests("POST /requests")[0].body.agentId).toBe(agent.id);
});

it("drops the chosen agent for any available agent", async () => {
  const { fakeApi } = await openPicker([agent]);
  await pressButton("Choose Dana Reyes");

  await pressRadio(/Any available agent/);
  await pressButton("Send question");

  expect(fakeApi.getRequests("POST /requests")[0].body.agentId).toBeNull();
});

it("says when no agent is available", async () => {
  await openPicker([]);

  expect(await screen.findByText("No agents available")).toBeOnTheScreen();
});
