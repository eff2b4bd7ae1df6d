import { View } from "react-native";

import { useVisitIds } from "../../hooks/visits/useVisits";
import { formatLocality, formatStreetLine } from "../../utils/addresses";
import { joinDetails } from "../../utils/text";
import { describeSyncState, describeVisitDate } from "../../utils/visits/visitLabels";
import Badge from "../display/Badge";
import Typography from "../display/Typography";

const VisitHeading = ({ visit }) => {
  const visitCount = useVisitIds().length;
  return (
    <View>
      <Typography role="heading" variant="title">
        {formatStreetLine(visit.property)}
      </Typography>
      <Typography variant="small" tone="secondary">
        {joinDetails(formatLocality(visit.property), describeVisitDate(visit))}
      </Typography>
      <View className="mt-2.5 flex-row flex-wrap gap-1.5">
        <Badge
          label={`#${visit.rank} of ${visitCount} in My homes`}
          icon="home"
          tone="accent"
        />
        {visit.syncState === "failed" ? null : (
          <Badge {...describeSyncState(visit)} />
        )}
      </View>
    </View>
  );
};

export default VisitHeading;
