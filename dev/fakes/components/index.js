import FakeCamera from "./FakeCamera";
import FakeMapView from "./FakeMapView";
import FixedInsetsProvider from "./FixedInsetsProvider";

/** Fakes for the adapters that are React components. */
export default {
  SafeAreaProvider: FixedInsetsProvider,
  Camera: FakeCamera,
  MapView: FakeMapView,
};
