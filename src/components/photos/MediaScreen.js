import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Typography from "../display/Typography";

/** The black frame of the camera and the photo viewer. `leading` and `trailing` are buttons. */
const MediaScreen = ({ title, subtitle, leading, trailing, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-surface-media"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <View className="min-h-14 flex-row items-center gap-1 px-2">
        <View className="w-target">{leading}</View>
        <View className="flex-1">
          <Typography
            role="heading"
            weight="semibold"
            tone="inverse"
            numberOfLines={1}
            className="text-center"
          >
            {title}
          </Typography>
          <Typography
            aria-live="polite"
            variant="caption"
            tone="inverse"
            className="text-center opacity-80"
          >
            {subtitle}
          </Typography>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
};

export default MediaScreen;
