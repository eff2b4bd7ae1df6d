import Icon from "../../components/display/Icon";
import { VISIT_STATUSES } from "../../constants/visitStatuses";
import ActionMenuModal from "../ActionMenuModal";

const VisitStatusModal = ({ status, onChange, onClose }) => (
  <ActionMenuModal
    title="Status"
    actions={Object.entries(VISIT_STATUSES).map(([key, { label, icon }]) => ({
      title: label,
      icon,
      trailing:
        key === status ? <Icon name="check-circle" tone="accent" /> : null,
      onPress: () => onChange(key),
    }))}
    onClose={onClose}
  />
);

export default VisitStatusModal;
