import { View } from "react-native";

import { SCORE_CATEGORIES } from "../../constants/scores";
import { formatScore } from "../../utils/scores";
import Typography from "../display/Typography";

/** The five category scores in one strip, led by `overallScore` if it is given. */
const ScoreSummary = ({ scores, overallScore = null }) => (
  <View className="flex-row flex-wrap items-center justify-around gap-x-1 gap-y-2 rounded-photo bg-surface-subtle p-2.5">
    {overallScore === null ? null : (
      <Typography variant="title" className="px-1.5">
        {formatScore(overallScore)}
      </Typography>
    )}
    {/* The categories wrap as one group, below the overall score on a narrow screen. */}
    <View className="max-w-full grow flex-row flex-wrap justify-around gap-x-1 gap-y-2">
      {SCORE_CATEGORIES.map(({ key, label }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${label}: ${scores[key] ?? "not scored"}`}
          className="items-center"
        >
          <Typography weight="bold">{scores[key] ?? "–"}</Typography>
          <Typography variant="caption" tone="muted">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  </View>
);

export default ScoreSummary;
