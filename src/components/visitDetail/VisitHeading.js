import { useVisitIds } from "../../hooks/visits/useVisits";
import {
  describeSyncState,
  describeVisitDate,
} from "../../utils/visits/visitLabels";
import Badge from "../display/Badge";
import PropertyHeading from "../properties/PropertyHeading";

const VisitHeading = ({ visit }) => {
  const visitCount = useVisitIds().length;
  return (
    <PropertyHeading
      property={visit.property}
      detail={describeVisitDate(visit)}
    >
      <Badge
        label={`#${visit.rank} of ${visitCount} in My homes`}
        icon="home"
        tone="accent"
      />
      {visit.syncState === "failed" ? null : (
        <Badge {...describeSyncState(visit)} />
      )}
    </PropertyHeading>
  );
};

export default VisitHeading;
