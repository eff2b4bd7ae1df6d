import { VISIT_STATUSES } from "../../constants/visitStatuses";
import { joinDetails } from "../../utils/text";
import Badge from "../display/Badge";

/** `ownerName` is for a visit that is not the user's own. */
const VisitStatusBadge = ({ status, ownerName }) => {
  const { label, tone } = VISIT_STATUSES[status];
  return <Badge label={joinDetails(ownerName, label)} tone={tone} />;
};

export default VisitStatusBadge;
