import datePicker from "../../../src/adapters/datePicker";

import FakeCamera from "./FakeCamera";
import FakeMapView from "./FakeMapView";
import FixedInsetsProvider from "./FixedInsetsProvider";

/** Fakes for the adapters that are React components. */
export default {
  SafeAreaProvider: FixedInsetsProvider,
  Camera: FakeCamera,
  // The real adapter, which `selectDate` drives through each platform's native interface.
  datePicker,
  MapView: FakeMapView,
};
