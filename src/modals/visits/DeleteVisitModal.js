import { useServices } from "../../hooks/useServices";
import { useVisitActions } from "../../hooks/visits/useVisits";
import { formatStreetLine } from "../../utils/addresses";
import { showErrorToast, showToast } from "../../utils/toast";
import { getVisitDraftKey } from "../../utils/visits/visitDrafts";
import ConfirmationModal from "../ConfirmationModal";

const DeleteVisitModal = ({ visit, onDeleted, onClose }) => {
  const { draftStorage } = useServices();
  const { deleteVisit } = useVisitActions();

  const handleConfirm = async () => {
    onClose();
    try {
      await deleteVisit(visit.id);
      onDeleted?.();
      await draftStorage.removeDraft(getVisitDraftKey(visit.id));
      showToast("Visit deleted", { icon: "trash-2" });
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <ConfirmationModal
      title="Delete this visit?"
      message={`Your notes, photos and scores for ${formatStreetLine(visit.property)} will be deleted from all your devices. This can't be undone.`}
      confirmLabel="Delete visit"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default DeleteVisitModal;
