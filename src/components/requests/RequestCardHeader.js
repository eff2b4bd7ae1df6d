import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import Badge from "../display/Badge";
import Typography from "../display/Typography";

/** `badge` holds the props of a Badge. `detail` is a date or the time left. */
const RequestCardHeader = ({ property, badge, detail, children }) => (
  <View className="gap-0.5">
    <View className="mb-2 flex-row flex-wrap items-center justify-between gap-2">
      <Badge {...badge} />
      <Typography variant="caption" tone="secondary">
        {detail}
      </Typography>
    </View>
    <Typography role="heading" variant="heading" numberOfLines={2}>
      {formatStreetLine(property)}
    </Typography>
    {children}
  </View>
);

export default RequestCardHeader;
