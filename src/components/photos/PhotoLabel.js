import { clsx } from "clsx";
import { View } from "react-native";

import Typography from "../display/Typography";

/** Short text that stays legible on top of any photo. */
const PhotoLabel = ({ text, className }) => (
  <View
    className={clsx("rounded-full bg-surface-media/70 px-2.5 py-1", className)}
  >
    <Typography
      variant="caption"
      weight="semibold"
      tone="inverse"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </Typography>
  </View>
);

export default PhotoLabel;
