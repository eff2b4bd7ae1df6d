import { VISIT_STATUSES } from "../../constants/visitStatuses";
import Badge from "../display/Badge";

const VisitStatusBadge = ({ status }) => {
  const { label, tone } = VISIT_STATUSES[status];
  return <Badge label={label} tone={tone} />;
};

export default VisitStatusBadge;
