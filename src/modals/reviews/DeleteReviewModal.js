import { useDeleteReview } from "../../hooks/reviews/useReviewMutations";
import { showToast } from "../../utils/toast";
import ConfirmationModal from "../ConfirmationModal";

const DeleteReviewModal = ({ review, onDeleted, onClose }) => {
  const deleteReview = useDeleteReview();

  const handleSuccess = () => {
    showToast("Review deleted");
    onDeleted();
  };

  return (
    <ConfirmationModal
      title="Delete this review?"
      message="Its read count, its links and any answers go with it. This can't be undone."
      confirmLabel="Delete"
      isLoading={deleteReview.isPending}
      onConfirm={() =>
        deleteReview.mutate(review.id, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    />
  );
};

export default DeleteReviewModal;
