import Notice from "../../components/display/Notice";
import { useCreateClaim } from "../../hooks/listings/useListings";
import { formatStreetLine } from "../../utils/addresses";
import ConfirmationModal from "../ConfirmationModal";

const ClaimListingModal = ({ property, listingAgent, onClose }) => {
  const createClaim = useCreateClaim();
  return (
    <ConfirmationModal
      title={`Claim ${formatStreetLine(property)}?`}
      message="We'll check that it's your listing. Then you can answer concerns in public and make a report for your seller, but you can't review this home."
      confirmLabel="Send claim"
      isDestructive={false}
      isLoading={createClaim.isPending}
      onConfirm={() => createClaim.mutate(property.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      {listingAgent ? (
        <Notice
          icon="info"
          tone="rating"
          message={`${listingAgent.displayName} lists this home now. Claim it only if the listing has moved to you.`}
        />
      ) : null}
    </ConfirmationModal>
  );
};

export default ClaimListingModal;
