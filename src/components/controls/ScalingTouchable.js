import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import Touchable from "./Touchable";

const PRESSED_SCALE = 0.96;
const TRANSITION_STYLE = {
  transitionProperty: "transform",
  transitionDuration: 120,
};

/**
 * A Touchable whose content scales down while pressed. `className` sizes the touch target.
 * The content must not `grow`: unlike a browser, Yoga would give it all of the screen's free height.
 */
const ScalingTouchable = ({
  contentClassName,
  children,
  ...touchableProps
}) => {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;

  return (
    <Touchable {...touchableProps}>
      {({ pressed }) => (
        <Animated.View
          style={[
            TRANSITION_STYLE,
            { transform: [{ scale: pressed ? pressedScale : 1 }] },
          ]}
        >
          <View className={contentClassName}>{children}</View>
        </Animated.View>
      )}
    </Touchable>
  );
};

export default ScalingTouchable;
