import { View } from "react-native";

import { MAX_SCORE, SCORE_CATEGORIES } from "../../constants/scores";
import { formatScore } from "../../utils/scores";
import Typography from "../display/Typography";

const describeAverages = (averages) =>
  SCORE_CATEGORIES.map(
    ({ key, label }) => `${label} ${formatScore(averages[key])}`,
  ).join(", ");

/** One bar per category. Three columns, not five rows, keep the bars aligned at any text size. */
const CategoryAverages = ({ averages, className }) => (
  <View
    accessible
    role="img"
    aria-label={describeAverages(averages)}
    className={className}
  >
    <View className="flex-row gap-2.5">
      <View className="gap-1">
        {SCORE_CATEGORIES.map(({ key, label }) => (
          <Typography key={key} variant="caption" tone="secondary">
            {label}
          </Typography>
        ))}
      </View>
      <View className="flex-1 justify-around gap-1">
        {SCORE_CATEGORIES.map(({ key }) => (
          <View key={key} className="h-1.5 rounded-full bg-surface-muted">
            <View
              className="h-full rounded-full bg-accent-strong"
              style={{ width: `${(averages[key] / MAX_SCORE) * 100}%` }}
            />
          </View>
        ))}
      </View>
      <View className="items-end gap-1">
        {SCORE_CATEGORIES.map(({ key }) => (
          <Typography key={key} variant="caption" weight="semibold">
            {formatScore(averages[key])}
          </Typography>
        ))}
      </View>
    </View>
  </View>
);

export default CategoryAverages;
