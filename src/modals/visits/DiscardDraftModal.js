import { formatStreetLine } from "../../utils/addresses";
import ConfirmationModal from "../ConfirmationModal";

const DiscardDraftModal = ({
  draft: { base, property },
  onConfirm,
  onClose,
}) => (
  <ConfirmationModal
    title="Discard this draft?"
    message={
      base
        ? `Your visit to ${formatStreetLine(property)} stays as you last saved it.`
        : `Your unsaved notes, photos and scores for ${formatStreetLine(property)} will be deleted.`
    }
    confirmLabel="Discard draft"
    onConfirm={onConfirm}
    onClose={onClose}
  />
);

export default DiscardDraftModal;
