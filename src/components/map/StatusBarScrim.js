import { LinearGradient } from "expo-linear-gradient";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "../../constants/theme";

const GRADIENT_COLORS = [
  `${COLORS.surface.DEFAULT}E6`,
  `${COLORS.surface.DEFAULT}00`,
];
const POSITION_STYLE = {
  position: "absolute",
  top: 0,
  left: 0,
  right: 0,
  pointerEvents: "none",
};

/** Keeps the status bar legible over a map or a photo. */
const StatusBarScrim = () => (
  <LinearGradient
    colors={GRADIENT_COLORS}
    style={[POSITION_STYLE, { height: useSafeAreaInsets().top * 1.5 }]}
  />
);

export default StatusBarScrim;
