import { useRevokeShareLink } from "../../hooks/sharing/useShareLinks";
import { showToast } from "../../utils/toast";
import ConfirmationModal from "../ConfirmationModal";

const RevokeLinkModal = ({ link, onClose }) => {
  const revokeShareLink = useRevokeShareLink();

  const handleSuccess = () => {
    showToast("Link revoked");
    onClose();
  };

  return (
    <ConfirmationModal
      title="Revoke this link?"
      message="It stops working right away for everyone who has it. You can always make a new one."
      confirmLabel="Revoke link"
      isLoading={revokeShareLink.isPending}
      onConfirm={() =>
        revokeShareLink.mutate(link.token, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    />
  );
};

export default RevokeLinkModal;
