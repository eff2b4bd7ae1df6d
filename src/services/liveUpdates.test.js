import { createFakeAdapters } from "../../dev/fakes/adapters";
import {
  getLatestSocket,
  receiveEvent,
} from "../../dev/fakes/adapters/webSocket";

import { startLiveUpdates } from "./liveUpdates";

jest.useFakeTimers();

const startWithFakes = () => {
  const adapters = createFakeAdapters();
  const onEvent = jest.fn();
  const stop = startLiveUpdates({
    adapters,
    onEvent,
    getAccessToken: async () => "access-token",
  });
  return { adapters, onEvent, stop };
};

it("connects without a token in the URL", () => {
  const { adapters } = startWithFakes();

  expect(adapters.createWebSocket).toHaveBeenCalledWith(
    "wss://api.porchnote.test/events",
  );
});

it("sends the access token as the first frame", async () => {
  const socket = getLatestSocket(startWithFakes().adapters);

  await socket.onopen();

  expect(socket.send.mock.calls).toEqual([["access-token"]]);
});

it("reports the type of an event", () => {
  const { adapters, onEvent } = startWithFakes();

  receiveEvent(adapters, "feed");

  expect(onEvent.mock.calls).toEqual([["feed"]]);
});

it("reconnects after the socket closes", () => {
  const { adapters } = startWithFakes();

  getLatestSocket(adapters).onclose();
  jest.advanceTimersByTime(1000);

  expect(adapters.createWebSocket).toHaveBeenCalledTimes(2);
});

it("doubles the delay after a failed reconnection", () => {
  const { adapters } = startWithFakes();
  getLatestSocket(adapters).onclose();
  jest.advanceTimersByTime(1000);

  getLatestSocket(adapters).onclose();
  jest.advanceTimersByTime(1999);

  expect(adapters.createWebSocket).toHaveBeenCalledTimes(2);
});

it("reconnects at once when the connection returns", () => {
  const { adapters } = startWithFakes();
  adapters.network.setOnline(false);

  adapters.network.setOnline(true);

  expect(adapters.createWebSocket).toHaveBeenCalledTimes(2);
});

it("closes the socket in the background", () => {
  const { adapters } = startWithFakes();

  adapters.appState.setActive(false);

  expect(getLatestSocket(adapters).close).toHaveBeenCalled();
});

it("does not reconnect after it is stopped", () => {
  const { adapters, stop } = startWithFakes();
  getLatestSocket(adapters).onclose();

  stop();
  jest.runAllTimers();

  expect(adapters.createWebSocket).toHaveBeenCalledTimes(1);
});
