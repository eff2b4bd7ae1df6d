import { useDeclineRequest } from "../../hooks/requests/useRequestMutations";
import { showToast } from "../../utils/toast";
import ConfirmationModal from "../ConfirmationModal";

const DeclineRequestModal = ({ request, onClose }) => {
  const declineRequest = useDeclineRequest();

  const handleConfirm = () =>
    declineRequest.mutate(request.id, {
      onSuccess: () => showToast("Request declined"),
      onSettled: onClose,
    });

  return (
    <ConfirmationModal
      title="Decline this request?"
      message={
        request.isDirect
          ? "The buyer will see that you declined, and can ask another agent."
          : "It will leave your inbox. Other agents can still answer it."
      }
      confirmLabel="Decline request"
      isLoading={declineRequest.isPending}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default DeclineRequestModal;
