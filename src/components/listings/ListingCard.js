import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import { formatCount, joinDetails, preventWrapping } from "../../utils/text";
import Button from "../controls/Button";
import IconButton from "../controls/IconButton";
import Touchable from "../controls/Touchable";
import Badge from "../display/Badge";
import Typography from "../display/Typography";
import Card from "../layout/Card";
import PublicScoreBadge from "../scores/PublicScoreBadge";

import ClaimStatusNotice from "./ClaimStatusNotice";

const ListingCard = ({
  listing: { property, status, unansweredCount },
  onOpenMenu,
}) => {
  const navigation = useNavigation();
  const streetLine = formatStreetLine(property);
  const params = { propertyId: property.id };

  return (
    <Card className="mb-4 gap-3">
      <View className="flex-row items-center gap-1">
        <Touchable
          className="min-h-target flex-1 justify-center"
          onPress={() => navigation.navigate("Property", params)}
        >
          <Typography variant="heading" numberOfLines={2}>
            {streetLine}
          </Typography>
          <Typography variant="caption" tone="secondary">
            {joinDetails(
              property.city,
              preventWrapping(formatCount(property.reviewCount, "review")),
            )}
          </Typography>
        </Touchable>
        {property.avgScore === null ? null : (
          <PublicScoreBadge score={property.avgScore} />
        )}
        <IconButton
          icon="more-horizontal"
          label={`Options for ${streetLine}`}
          tone="secondary"
          className="-mr-2"
          onPress={onOpenMenu}
        />
      </View>
      {status === "approved" ? (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          {unansweredCount > 0 ? (
            <Badge label={`${unansweredCount} to answer`} tone="rating" />
          ) : (
            <Badge label="Up to date" tone="accent" />
          )}
          <Button
            label="Seller report"
            icon="file-text"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate("SellerReport", params)}
          />
        </View>
      ) : (
        <ClaimStatusNotice status={status} />
      )}
    </Card>
  );
};

export default ListingCard;
