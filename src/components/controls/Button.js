import { clsx } from "clsx";
import { LinearGradient } from "expo-linear-gradient";
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
} from "react-native";

import { COLORS, TONE_COLORS } from "../../constants/theme";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

import ScalingTouchable from "./ScalingTouchable";

const VARIANTS = {
  primary: { className: "bg-accent", tone: "inverse" },
  gradient: { className: "overflow-hidden bg-accent", tone: "inverse" },
  secondary: {
    className: "border border-stroke-input bg-surface",
    tone: "default",
  },
  tinted: { className: "bg-accent-subtle", tone: "accent" },
  danger: { className: "bg-danger", tone: "inverse" },
  text: { tone: "accent" },
  dangerText: { tone: "danger" },
};

// Above this scale a label outgrows a fixed basis, so a row of buttons wraps by their labels.
const MAX_FIXED_BASIS_FONT_SCALE = 1.15;

const Button = ({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  disabled = false,
  className,
  style,
  ...touchableProps
}) => {
  const { className: variantClassName, tone } = VARIANTS[variant];
  const hasLargeText =
    useWindowDimensions().fontScale > MAX_FIXED_BASIS_FONT_SCALE;

  return (
    <ScalingTouchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx("rounded-full", disabled && "opacity-40", className)}
      contentClassName={clsx(
        "flex-row items-center justify-center gap-2 rounded-full px-4 py-2",
        isCompact ? "min-h-target" : "min-h-button",
        variantClassName,
      )}
      style={hasLargeText ? [style, { flexBasis: "auto" }] : style}
      {...touchableProps}
    >
      {variant === "gradient" ? (
        <LinearGradient
          colors={[COLORS.accent.DEFAULT, COLORS.accent.strong]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isLoading ? (
        <ActivityIndicator color={TONE_COLORS[tone]} aria-hidden />
      ) : null}
      {icon && !isLoading ? <Icon name={icon} size={18} tone={tone} /> : null}
      <Typography
        variant={isCompact ? "small" : "body"}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </ScalingTouchable>
  );
};

export default Button;
