import FakeCamera from "./FakeCamera";
import FixedInsetsProvider from "./FixedInsetsProvider";

/** Fakes for the adapters that are React components. */
export default {
  SafeAreaProvider: FixedInsetsProvider,
  Camera: FakeCamera,
};
