import { View } from "react-native";

import { MAX_SCORE, SCORE_CATEGORIES } from "../../constants/scores";
import { COLORS } from "../../constants/theme";
import { formatScore } from "../../utils/scores";
import Badge from "../display/Badge";
import Typography from "../display/Typography";

import ChartLegend from "./ChartLegend";

const LISTING_SERIES = { label: "This home", color: COLORS.accent.DEFAULT };
const NEARBY_SERIES = {
  label: "Homes within a mile",
  color: COLORS.stroke.input,
};

const getDifferenceBadgeProps = (difference) => {
  const size = formatScore(Math.abs(difference));
  if (difference > 0) return { label: `${size} higher`, tone: "accent" };
  if (difference < 0) return { label: `${size} lower`, tone: "rating" };
  return { label: "Same", tone: "muted" };
};

const ScoreBar = ({ score, color, ...typographyProps }) => (
  <View className="flex-row items-center gap-2">
    <View className="h-2 flex-1 rounded-full bg-surface-muted">
      <View
        className="h-full rounded-full"
        style={{
          width: `${(score / MAX_SCORE) * 100}%`,
          backgroundColor: color,
        }}
      />
    </View>
    <Typography
      variant="caption"
      className="min-w-5 text-right"
      {...typographyProps}
    >
      {formatScore(score)}
    </Typography>
  </View>
);

const CategoryRow = ({ label, score, nearbyScore, difference }) => {
  const hasNearbyScore = nearbyScore !== null;
  const nearbyText = hasNearbyScore
    ? `, nearby ${formatScore(nearbyScore)}`
    : "";
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${formatScore(score)}${nearbyText}`}
    >
      <View className="mb-1 flex-row flex-wrap items-center gap-x-2">
        <Typography variant="small" weight="semibold">
          {label}
        </Typography>
        {hasNearbyScore ? (
          <Badge {...getDifferenceBadgeProps(difference)} />
        ) : null}
      </View>
      <ScoreBar score={score} color={LISTING_SERIES.color} weight="semibold" />
      {hasNearbyScore ? (
        <ScoreBar
          score={nearbyScore}
          color={NEARBY_SERIES.color}
          tone="secondary"
        />
      ) : null}
    </View>
  );
};

const CategoryComparison = ({ categories, hasNearbyProperties }) => (
  <View className="gap-3">
    {hasNearbyProperties ? (
      <ChartLegend entries={[LISTING_SERIES, NEARBY_SERIES]} />
    ) : (
      <Typography variant="small" tone="secondary">
        No other home within a mile has a review yet.
      </Typography>
    )}
    {SCORE_CATEGORIES.map(({ key, label }) => (
      <CategoryRow key={key} label={label} {...categories[key]} />
    ))}
  </View>
);

export default CategoryComparison;
