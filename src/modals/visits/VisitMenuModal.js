import { useVisit } from "../../hooks/visits/useVisits";
import { formatStreetLine } from "../../utils/addresses";
import ActionMenuModal from "../ActionMenuModal";

/** The menu of one row in My homes. */
const VisitMenuModal = ({ visitId, getActions, onClose }) => {
  const visit = useVisit(visitId);
  if (!visit) return null;
  return (
    <ActionMenuModal
      title={formatStreetLine(visit.property)}
      subtitle={`#${visit.rank} in My homes`}
      actions={getActions(visit)}
      onClose={onClose}
    />
  );
};

export default VisitMenuModal;
