import { impactAsync, selectionAsync } from "expo-haptics";

import haptics from "./haptics";

jest.mock("expo-haptics");

it("plays the selection feedback", () => {
  haptics.playSelection();

  expect(selectionAsync).toHaveBeenCalled();
});

it("plays a medium impact", () => {
  haptics.playImpact();

  expect(impactAsync).toHaveBeenCalledWith("medium");
});
