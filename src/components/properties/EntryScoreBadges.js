import { View } from "react-native";

import {
  getOwnScore,
  isReviewed,
  isVisited,
} from "../../utils/map/propertyEntries";
import { formatScore } from "../../utils/scores";
import { formatNumber, formatOrdinal } from "../../utils/text";
import Badge from "../display/Badge";

// Under an address, "#4" would read as a unit.
const formatOwnScore = (entry) => {
  const score = getOwnScore(entry);
  return score === null
    ? "Unscored"
    : `You ${formatScore(score)} · ${formatOrdinal(entry.visits[0].rank)}`;
};

const EntryScoreBadges = ({ entry }) => {
  const { avgScore, reviewCount } = entry.property;
  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {isVisited(entry) ? (
        <Badge tone="accent" label={formatOwnScore(entry)} />
      ) : null}
      {isReviewed(entry) ? (
        <Badge
          tone="rating"
          icon="star-filled"
          label={`${formatScore(avgScore)} (${formatNumber(reviewCount)})`}
        />
      ) : null}
    </View>
  );
};

export default EntryScoreBadges;
