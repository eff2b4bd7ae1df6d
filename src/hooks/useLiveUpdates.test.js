import { act, screen } from "@testing-library/react-native";

import { receiveEvent } from "../../dev/fakes/adapters/webSocket";
import { renderApp } from "../../dev/jest/renderApp";

it.each(["account", "ready"])(
  "refetches the account after the event %p",
  async (eventType) => {
    const { adapters, fakeApi } = await renderApp();
    await screen.findByText("Alex Rivera");
    fakeApi.data.user = { ...fakeApi.data.user, displayName: "Alex Okafor" };

    await act(async () => receiveEvent(adapters, eventType));

    expect(await screen.findByText("Alex Okafor")).toBeOnTheScreen();
  },
);

it("syncs after another device changes a visit", async () => {
  const { adapters, fakeApi } = await renderApp();

  await act(async () => receiveEvent(adapters, "visits"));

  expect(fakeApi.getRequests("GET /visits/manifest")).toHaveLength(2);
});

it("opens no socket while signed out", async () => {
  const { adapters } = await renderApp({ user: null });

  expect(adapters.createWebSocket).not.toHaveBeenCalled();
});
