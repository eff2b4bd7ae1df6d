import { VISIT_STATUSES } from "../../constants/visitStatuses";
import Chip from "../controls/Chip";

const VisitStatusChips = ({ status, onChange }) =>
  Object.entries(VISIT_STATUSES).map(([key, { label }]) => (
    <Chip
      key={key}
      label={label}
      isSelected={key === status}
      onPress={() => onChange(key)}
    />
  ));

export default VisitStatusChips;
