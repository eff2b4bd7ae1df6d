import { View } from "react-native";

import { formatScore } from "../../utils/scores";
import { formatCount } from "../../utils/text";
import Typography from "../display/Typography";

import CategoryAverages from "./CategoryAverages";
import StarRating from "./StarRating";

const PublicScoreSummary = ({ avgScore, reviewCount, categoryAverages }) => (
  <View className="flex-row flex-wrap items-center gap-x-8 gap-y-3">
    <View accessible className="gap-1">
      <Typography variant="display">{formatScore(avgScore)}</Typography>
      <StarRating score={avgScore} />
      <Typography variant="caption" tone="secondary">
        {formatCount(reviewCount, "review")}
      </Typography>
    </View>
    {categoryAverages ? (
      <CategoryAverages averages={categoryAverages} className="grow basis-40" />
    ) : null}
  </View>
);

export default PublicScoreSummary;
