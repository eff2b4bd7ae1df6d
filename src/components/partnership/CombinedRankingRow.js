import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useThumbnailSize } from "../../hooks/properties/useThumbnailSize";
import { formatStreetLine } from "../../utils/addresses";
import { formatScore } from "../../utils/scores";
import { joinDetails } from "../../utils/text";
import {
  describePersonScore,
  findDisagreements,
  formatCategoryList,
} from "../../utils/visits/combinedRanking";
import Touchable from "../controls/Touchable";
import Badge from "../display/Badge";
import Typography from "../display/Typography";
import RankedThumbnail from "../photos/RankedThumbnail";

const EntryBadge = ({ ownVisit, partnerVisit, partnerName }) => {
  if (!partnerVisit) return <Badge label="Only you" />;
  if (partnerVisit.isScoreHidden)
    return <Badge icon="eye-off" label="Score it to see" tone="accent" />;
  if (!ownVisit) return <Badge label={`Only ${partnerName}`} />;
  const categories = findDisagreements(ownVisit, partnerVisit);
  if (categories.length === 0) return null;
  return (
    <Badge
      icon="users"
      label={`Differ on ${formatCategoryList(categories)}`}
      tone="rating"
    />
  );
};

/** One entry of `buildCombinedRanking`. */
const CombinedRankingRow = ({ entry, partnerName }) => {
  const navigation = useNavigation();
  const thumbnailSize = useThumbnailSize();
  const { property, ownVisit, partnerVisit, meanScore, rank } = entry;
  const scoreLine = joinDetails(
    describePersonScore("You", ownVisit),
    describePersonScore(partnerName, partnerVisit),
  );

  const handlePress = () => {
    if (partnerVisit)
      navigation.navigate("PartnerVisit", { propertyId: property.id });
    else navigation.navigate("VisitDetail", { visitId: ownVisit.id });
  };

  return (
    <Touchable
      className="flex-row items-center gap-3 py-2.5"
      onPress={handlePress}
    >
      <RankedThumbnail
        visit={ownVisit?.photos.length ? ownVisit : (partnerVisit ?? ownVisit)}
        rank={rank}
        size={thumbnailSize}
      />
      <View className="flex-1 items-start gap-0.5">
        <Typography weight="semibold" numberOfLines={2}>
          {formatStreetLine(property)}
        </Typography>
        <Typography variant="small" tone="secondary" className="mb-0.5">
          {scoreLine || "Unscored"}
        </Typography>
        <EntryBadge
          ownVisit={ownVisit}
          partnerVisit={partnerVisit}
          partnerName={partnerName}
        />
      </View>
      {meanScore === null ? null : (
        <Typography variant="subtitle">{formatScore(meanScore)}</Typography>
      )}
    </Touchable>
  );
};

export default CombinedRankingRow;
