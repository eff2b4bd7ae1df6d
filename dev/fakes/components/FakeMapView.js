import { Pressable, View } from "react-native";

/** Shows markers as buttons. Tests read `camera` from, and fire events on, the view labeled "Street map". */
const FakeMapView = ({ markers, onMarkerPress, ...mapProps }) => (
  <View aria-label="Street map" {...mapProps}>
    {markers
      .filter(({ label }) => label)
      .map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          onPress={() => onMarkerPress(marker)}
        />
      ))}
  </View>
);

export default FakeMapView;
