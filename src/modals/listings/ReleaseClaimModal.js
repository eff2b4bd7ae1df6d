import { CLAIM_RELEASE_TEXTS } from "../../constants/listings";
import { useReleaseClaim } from "../../hooks/listings/useListings";
import { formatStreetLine } from "../../utils/addresses";
import ConfirmationModal from "../ConfirmationModal";

const ReleaseClaimModal = ({ listing, onClose }) => {
  const releaseClaim = useReleaseClaim();
  const { label, message } = CLAIM_RELEASE_TEXTS[listing.status];
  return (
    <ConfirmationModal
      title={`${label} on ${formatStreetLine(listing.property)}?`}
      message={message}
      confirmLabel={label}
      isLoading={releaseClaim.isPending}
      onConfirm={() => releaseClaim.mutate(listing.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

export default ReleaseClaimModal;
