import { clsx } from "clsx";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import ListRow from "./ListRow";
import Touchable from "./Touchable";

const THUMB_TRAVEL = 20;

/** A labeled switch whose whole row is the touch target. */
const SwitchRow = ({ title, subtitle, icon, value, onChange, disabled }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View
            className={clsx(
              "w-12 items-start rounded-full p-0.5",
              value ? "bg-accent" : "bg-stroke-input",
            )}
          >
            <Animated.View style={thumbStyle}>
              <View className="h-6 w-6 rounded-full bg-surface" />
            </Animated.View>
          </View>
        }
      />
    </Touchable>
  );
};

export default SwitchRow;
