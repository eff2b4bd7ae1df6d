import { View } from "react-native";

import { SHADOW_STYLE } from "../../constants/theme";
import Icon from "../display/Icon";

/** A pin whose tip stays at the center of its parent while the map moves under it. */
const CenterPin = () => (
  <View
    pointerEvents="none"
    className="absolute inset-x-0 top-0 h-1/2 items-center justify-end"
  >
    <View
      className="h-target w-target items-center justify-center rounded-full border-2 border-surface bg-accent"
      style={SHADOW_STYLE}
    >
      <Icon name="home" tone="inverse" />
    </View>
    <View className="h-4 w-0.5 rounded-full bg-accent-strong" />
  </View>
);

export default CenterPin;
