import Feather from "@expo/vector-icons/Feather";
import { hide, preventAutoHideAsync } from "expo-splash-screen";

import { createSplashScreen } from "./splashScreen";

jest.mock("@expo/vector-icons/Feather", () => ({ loadFont: jest.fn() }));
jest.mock("expo-splash-screen");

beforeEach(() => jest.resetAllMocks());

it("holds the splash screen from the start", () => {
  createSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();
});

it("hides the splash screen even if the icon font fails to load", async () => {
  Feather.loadFont.mockRejectedValue(new Error("The font is unreadable."));

  await createSplashScreen().hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
