import { View } from "react-native";

import { CARD_RADIUS, COLORS, SHADOW_STYLE } from "../../constants/theme";
import Icon from "../display/Icon";

const BACK_CARD = { width: 96, height: 112, rotate: "-9deg" };
const FRONT_CARD = { width: 112, height: 128, rotate: "7deg" };
const COMPACT_SCALE = 0.625;

const buildCardStyle = ({ width, height, rotate }, scale) => ({
  ...SHADOW_STYLE,
  width: width * scale,
  height: height * scale,
  borderRadius: CARD_RADIUS * scale,
  transform: [{ rotate }],
});

/** The illustration of an empty state: `icon` on a tilted card, in front of `secondaryIcon`. */
const IconCards = ({ icon, secondaryIcon, isCompact }) => {
  const scale = isCompact ? COMPACT_SCALE : 1;

  return (
    <View
      className="flex-row items-center"
      style={{ marginBottom: 28 * scale }}
    >
      <View
        className="items-center justify-center bg-surface"
        style={buildCardStyle(BACK_CARD, scale)}
      >
        <Icon name={secondaryIcon} size={32 * scale} tone="secondary" />
      </View>
      <View
        className="-ml-3 items-center justify-center bg-accent-subtle"
        style={buildCardStyle(FRONT_CARD, scale)}
      >
        <Icon name={icon} size={42 * scale} color={COLORS.accent.DEFAULT} />
      </View>
    </View>
  );
};

export default IconCards;
