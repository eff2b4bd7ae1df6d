import { clsx } from "clsx";
import { memo } from "react";
import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import { formatScore } from "../../utils/scores";
import { joinDetails } from "../../utils/text";
import { formatListingSummary } from "../../utils/visits/listingAttributes";
import { describeVisitDate } from "../../utils/visits/visitLabels";
import Typography from "../display/Typography";
import RankedThumbnail from "../photos/RankedThumbnail";

import VisitBadges from "./VisitBadges";

const VisitRowContent = ({ visit, thumbnailSize, isCompact }) => {
  const summary =
    formatListingSummary(visit.listingAttributes) || describeVisitDate(visit);
  const score = formatScore(visit.computedScore);
  const isScored = visit.computedScore !== null;
  // A compact row has no room for a column as wide as "Unscored".
  const hasScoreColumn = isScored || !isCompact;
  return (
    <>
      <RankedThumbnail
        visit={visit}
        rank={visit.rank}
        size={thumbnailSize}
        className="mr-3"
      />
      {/* The padding leaves room for the row's Retry button. */}
      <View
        className={clsx("mr-1 flex-1", visit.syncState === "failed" && "pb-8")}
      >
        <Typography weight="semibold" numberOfLines={2}>
          {formatStreetLine(visit.property)}
        </Typography>
        <Typography variant={isCompact ? "caption" : "small"} tone="secondary">
          {hasScoreColumn ? summary : joinDetails(summary, score)}
        </Typography>
        <VisitBadges visit={visit} />
      </View>
      {hasScoreColumn ? (
        <Typography
          variant={isScored ? "subtitle" : "caption"}
          tone={isScored ? "default" : "secondary"}
        >
          {score}
        </Typography>
      ) : null}
    </>
  );
};

export default memo(VisitRowContent);
