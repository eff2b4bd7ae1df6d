import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { SCORE_CATEGORIES } from "../../constants/scores";
import { computeScore, formatScore } from "../../utils/scores";
import Typography from "../display/Typography";
import AnimatedScore from "../scores/AnimatedScore";

const LiveReviewScore = ({ control }) => {
  const scores = useWatch({ control, name: "scores" });
  const score = computeScore(scores);
  const missingCount = SCORE_CATEGORIES.filter(
    ({ key }) => scores[key] === null,
  ).length;

  return (
    <View accessible aria-live="polite" className="min-w-24">
      <AnimatedScore score={score} variant="title">
        {score === null ? "–" : formatScore(score)}
      </AnimatedScore>
      <Typography variant="caption" tone="secondary">
        {missingCount > 0 ? `${missingCount} left to score` : "Overall"}
      </Typography>
    </View>
  );
};

export default LiveReviewScore;
