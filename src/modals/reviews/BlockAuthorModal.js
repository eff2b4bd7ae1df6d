import { useBlockAuthor } from "../../hooks/reviews/useModeration";
import { showToast } from "../../utils/toast";
import ConfirmationModal from "../ConfirmationModal";

const BlockAuthorModal = ({ review, onBlocked, onClose }) => {
  const blockAuthor = useBlockAuthor();
  const { displayName, isGuest } = review.author;

  const handleSuccess = () => {
    showToast("Author blocked");
    onBlocked();
  };

  return (
    <ConfirmationModal
      title={`Block ${isGuest ? "this guest" : displayName}?`}
      message="You won't see their reviews, and they won't be told. You can unblock them from Account."
      confirmLabel="Block"
      isLoading={blockAuthor.isPending}
      onConfirm={() =>
        blockAuthor.mutate(review.id, { onSuccess: handleSuccess })
      }
      onClose={onClose}
    />
  );
};

export default BlockAuthorModal;
