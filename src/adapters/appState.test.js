import { AppState } from "react-native";

import appState from "./appState";

it.each([
  ["active", true],
  ["inactive", false],
  ["background", false],
])("maps the state %p to isActive=%p", (state, expected) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

it("removes the native subscription", () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
