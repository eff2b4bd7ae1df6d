import { useEndPartnership } from "../../hooks/partnership/usePartnership";
import ConfirmationModal from "../ConfirmationModal";

const EndPartnershipModal = ({ partner, onClose }) => {
  const unlinking = useEndPartnership();
  return (
    <ConfirmationModal
      title={`Unlink from ${partner.firstName}?`}
      message="You stop seeing each other's visits and photos at once. You both keep your own."
      confirmLabel="Yes, unlink"
      isLoading={unlinking.isPending}
      onConfirm={() => unlinking.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

export default EndPartnershipModal;
