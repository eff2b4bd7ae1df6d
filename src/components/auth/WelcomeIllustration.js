import { clsx } from "clsx";
import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import streetImage from "../../../assets/welcome.svg";
import { CARD_RADIUS, COLORS, SHADOW_STYLE } from "../../constants/theme";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

// Positions and sizes are in the coordinates of welcome.svg.
const IMAGE_WIDTH = 390;
const IMAGE_HEIGHT = 440;
const CROPPABLE_SKY_HEIGHT = 120;
const PIN_SLOT_WIDTH = 140;
const PINS = [
  {
    x: 72,
    y: 202,
    score: "4.1",
    className: "bg-rating",
    starColor: COLORS.foreground.DEFAULT,
  },
  {
    x: 195,
    y: 158,
    score: "4.6",
    className: "bg-surface-inverse",
    starColor: COLORS.rating.DEFAULT,
    isVisited: true,
  },
  { x: 318, y: 192, score: "3.8", className: "bg-accent", isVisited: true },
];

const ScorePin = ({ score, className, starColor, isVisited }) => (
  <View
    className={clsx(
      "flex-row items-center gap-1 rounded-full border-2 border-surface px-2.5 py-1",
      className,
    )}
    style={SHADOW_STYLE}
  >
    {isVisited ? <Icon name="home" size={13} tone="inverse" /> : null}
    {starColor ? <Icon name="star-filled" size={13} color={starColor} /> : null}
    <Typography
      variant="small"
      weight="bold"
      tone={isVisited ? "inverse" : "default"}
      allowFontScaling={false}
    >
      {score}
    </Typography>
  </View>
);

/** A street that fills the free height. Its ground extends behind the corners of the next view. */
const WelcomeIllustration = () => {
  const scale = useWindowDimensions().width / IMAGE_WIDTH;
  const insets = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      className="grow overflow-hidden bg-accent-subtle"
      style={{
        minHeight: insets.top + (IMAGE_HEIGHT - CROPPABLE_SKY_HEIGHT) * scale,
        marginBottom: -CARD_RADIUS,
      }}
    >
      <View
        className="absolute inset-x-0 bottom-0"
        style={{ height: IMAGE_HEIGHT * scale }}
      >
        <Image
          source={streetImage}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        {PINS.map(({ x, y, ...pinProps }) => (
          <View
            key={x}
            className="absolute items-center"
            style={{
              width: PIN_SLOT_WIDTH * scale,
              left: (x - PIN_SLOT_WIDTH / 2) * scale,
              bottom: (IMAGE_HEIGHT - y) * scale,
            }}
          >
            <ScorePin {...pinProps} />
          </View>
        ))}
      </View>
    </View>
  );
};

export default WelcomeIllustration;
