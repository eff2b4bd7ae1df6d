import { clsx } from "clsx";
import { memo } from "react";
import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import { formatListingSummary } from "../../utils/listingAttributes";
import { formatScore } from "../../utils/scores";
import { describeVisitDate } from "../../utils/visitLabels";
import Typography from "../display/Typography";
import VisitThumbnail from "../photos/VisitThumbnail";

import VisitBadges from "./VisitBadges";

const RankLabel = ({ rank }) => (
  <View className="absolute left-1.5 top-1.5 h-6 min-w-6 items-center justify-center rounded-full bg-surface px-1.5">
    <Typography variant="caption" weight="bold" allowFontScaling={false}>
      {rank}
    </Typography>
  </View>
);

const VisitRowContent = ({ visit, thumbnailSize }) => {
  const isScored = visit.computedScore !== null;
  return (
    <>
      <View className="mr-3">
        <VisitThumbnail visit={visit} size={thumbnailSize} />
        <RankLabel rank={visit.rank} />
      </View>
      {/* The padding leaves room for the row's Retry button. */}
      <View
        className={clsx("mr-1 flex-1", visit.syncState === "failed" && "pb-8")}
      >
        <Typography weight="semibold" numberOfLines={2}>
          {formatStreetLine(visit.property)}
        </Typography>
        <Typography variant="small" tone="secondary">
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
