import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

const emitState = (state) => NetInfo.addEventListener.mock.lastCall[0](state);

it.each([
  [true, true],
  [null, true],
  [false, false],
])("maps isConnected=%p to isOnline=%p", (isConnected, expected) => {
  const network = createNetwork();

  emitState({ isConnected });

  expect(network.isOnline()).toBe(expected);
});

it("notifies a listener until it unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribe(listener);

  emitState({ isConnected: false });
  unsubscribe();
  emitState({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

it("disables the third-party reachability check", () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
