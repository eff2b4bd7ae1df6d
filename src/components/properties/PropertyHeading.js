import { View } from "react-native";

import { formatLocality, formatStreetLine } from "../../utils/addresses";
import { joinDetails } from "../../utils/text";
import Typography from "../display/Typography";

/** A property's address, with `detail` after its locality and `children` as a row of badges. */
const PropertyHeading = ({ property, detail, children }) => (
  <View className="gap-0.5">
    <Typography role="heading" variant="title">
      {formatStreetLine(property)}
    </Typography>
    <Typography variant="small" tone="secondary">
      {joinDetails(formatLocality(property), detail)}
    </Typography>
    {children ? (
      <View className="mt-2 flex-row flex-wrap gap-1.5">{children}</View>
    ) : null}
  </View>
);

export default PropertyHeading;
