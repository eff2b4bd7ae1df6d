import { useEffect, useRef } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import Typography from "../display/Typography";

const PEAK_SCALE = 1.15;
const TIMING = { duration: 120 };

/** Text that pulses whenever `score` changes. Reanimated skips that under reduced motion. */
const AnimatedScore = ({ score, ...typographyProps }) => {
  const previousScoreRef = useRef(score);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (score === previousScoreRef.current) return;
    previousScoreRef.current = score;
    scale.set(
      withSequence(withTiming(PEAK_SCALE, TIMING), withTiming(1, TIMING)),
    );
  }, [score, scale]);

  return (
    <Animated.View style={[{ alignSelf: "flex-start" }, scaleStyle]}>
      <Typography {...typographyProps} />
    </Animated.View>
  );
};

export default AnimatedScore;
