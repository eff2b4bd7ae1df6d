import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { SHADOW_STYLE } from "../../constants/theme";

const LIFTED_SCALE = 1.025;
const TIMING = { duration: 150 };

/** A row that rises while `isLifted`. Reanimated skips the transition under reduced motion. */
const LiftableRow = ({ isLifted, children }) => {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isLifted ? LIFTED_SCALE : 1, TIMING) }],
  }));

  return (
    <Animated.View style={scaleStyle}>
      <View
        className="mx-2 flex-row rounded-card bg-surface pl-3"
        style={isLifted ? SHADOW_STYLE : undefined}
      >
        {children}
      </View>
    </Animated.View>
  );
};

export default LiftableRow;
