import { useWithdrawRequest } from "../../hooks/requests/useRequestMutations";
import { showToast } from "../../utils/toast";
import ConfirmationModal from "../ConfirmationModal";

const WithdrawRequestModal = ({ requestId, onWithdrawn, onClose }) => {
  const withdrawRequest = useWithdrawRequest();
  const handleSuccess = () => {
    showToast("Request withdrawn");
    onWithdrawn();
  };

  return (
    <ConfirmationModal
      title="Withdraw this request?"
      message="Your question will be deleted, and agents will no longer see it."
      confirmLabel="Withdraw"
      isLoading={withdrawRequest.isPending}
      onConfirm={() =>
        withdrawRequest.mutate(requestId, {
          onSuccess: handleSuccess,
          onSettled: onClose,
        })
      }
      onClose={onClose}
    />
  );
};

export default WithdrawRequestModal;
