import PartnerAccessList from "../../components/partnership/PartnerAccessList";
import { useAcceptInvitation } from "../../hooks/partnership/usePartnership";
import ConfirmationModal from "../ConfirmationModal";

const AcceptInvitationModal = ({ code, inviter, onClose }) => {
  const acceptance = useAcceptInvitation();
  return (
    <ConfirmationModal
      title={`Link with ${inviter.displayName}?`}
      message="Here is what that means for both of you."
      confirmLabel="Accept and link"
      isDestructive={false}
      isLoading={acceptance.isPending}
      onConfirm={() => acceptance.mutate(code, { onSuccess: onClose })}
      onClose={onClose}
    >
      <PartnerAccessList />
    </ConfirmationModal>
  );
};

export default AcceptInvitationModal;
