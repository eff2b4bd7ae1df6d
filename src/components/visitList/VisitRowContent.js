import { clsx } from "clsx";
import { memo } from "react";
import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import { formatListingSummary } from "../../utils/listingAttributes";
import { formatScore } from "../../utils/scores";
import { describeVisitDate } from "../../utils/visitLabels";
import Typography from "../display/Typography";
import RankedThumbnail from "../photos/RankedThumbnail";

import VisitBadges from "./VisitBadges";

const VisitRowContent = ({ visit, thumbnailSize, isCompact }) => {
  const isScored = visit.computedScore !== null;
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
          {formatListingSummary(visit.listingAttributes) ||
            describeVisitDate(visit)}
        </Typography>
        <VisitBadges visit={visit} />
      </View>
      <Typography
        variant={isScored ? "subtitle" : "caption"}
        tone={isScored ? "default" : "secondary"}
      >
        {formatScore(visit.computedScore)}
      </Typography>
    </>
  );
};

export default memo(VisitRowContent);
