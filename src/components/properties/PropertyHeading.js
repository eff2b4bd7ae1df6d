import { View } from "react-native";

import { formatLocality, formatStreetLine } from "../../utils/addresses";
import { formatNumber, joinDetails } from "../../utils/text";
import Typography from "../display/Typography";

const formatPublicRank = ({ rank, propertyCount }) =>
  `#${formatNumber(rank)} of ${formatNumber(propertyCount)} reviewed nearby`;

const PropertyHeading = ({ property }) => (
  <View className="gap-0.5">
    <Typography role="heading" variant="title">
      {formatStreetLine(property)}
    </Typography>
    <Typography variant="small" tone="secondary">
      {joinDetails(
        formatLocality(property),
        property.publicRank && formatPublicRank(property.publicRank),
      )}
    </Typography>
  </View>
);

export default PropertyHeading;
