import { clsx } from "clsx";
import { Text } from "react-native";

import { TONE_COLORS } from "../../constants/theme";

// Large type scales less than body text, as the platforms' own text styles do.
const VARIANTS = {
  display: {
    className: "text-display tracking-tight",
    weight: "bold",
    maxScale: 1.2,
  },
  title: {
    className: "text-title tracking-tight",
    weight: "bold",
    maxScale: 1.4,
  },
  subtitle: {
    className: "text-subtitle tracking-tight",
    weight: "bold",
    maxScale: 1.6,
  },
  heading: { className: "text-heading", weight: "semibold", maxScale: 1.8 },
  body: { className: "text-body", weight: "regular", maxScale: 2 },
  small: { className: "text-small", weight: "regular", maxScale: 2 },
  caption: { className: "text-caption", weight: "regular", maxScale: 2 },
};

const WEIGHT_CLASSES = {
  regular: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

/** All text. Size, weight and color are props; `className` is for layout. */
const Typography = ({
  variant = "body",
  tone = "default",
  weight,
  className,
  style,
  ...textProps
}) => {
  const defaults = VARIANTS[variant];
  return (
    <Text
      className={clsx(
        defaults.className,
        WEIGHT_CLASSES[weight ?? defaults.weight],
        className,
      )}
      style={[{ color: TONE_COLORS[tone] }, style]}
      maxFontSizeMultiplier={defaults.maxScale}
      {...textProps}
    />
  );
};

export default Typography;
