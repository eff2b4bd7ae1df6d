// Replaces native modules with their libraries' own mocks, under both platform presets.
import failOnConsole from "jest-fail-on-console";
import { NativeModules } from "react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// FlashList draws no rows until it has been measured, which never happens without a screen.
jest.mock("@shopify/flash-list", () => ({
  FlashList: require("react-native").FlatList,
}));
jest.mock("expo-font", () => ({ isLoaded: () => true }));

// The date picker's test helpers answer its Android dialogs, but their modules must exist.
Object.assign(NativeModules, {
  RNCDatePicker: { dismiss: jest.fn() },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

// Animations, debounces and toasts then advance only while a test waits, and cost no real time.
// React's scheduler keeps the setImmediate that it finds on import. Testing Library later replaces
// the fake clock, so a fake one would never run and an update during a press would not render.
jest.useFakeTimers({ doNotFake: ["setImmediate"] });

failOnConsole({
  // Logged once when @react-navigation/stack is imported.
  silenceMessage: (message) =>
    message.startsWith("InteractionManager has been deprecated"),
});
