import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import IconButton from "../../components/controls/IconButton";
import { useActionWithAccount } from "../../hooks/useActionWithAccount";
import ActionMenuModal from "../../modals/ActionMenuModal";
import BlockAuthorModal from "../../modals/reviews/BlockAuthorModal";
import DeleteReviewModal from "../../modals/reviews/DeleteReviewModal";
import ReportReviewModal from "../../modals/reviews/ReportReviewModal";
import { formatStreetLine } from "../../utils/addresses";

/** The header button of a review, and the sheets that it leads to. */
const ReviewMenu = ({ review }) => {
  const navigation = useNavigation();
  const [modalName, setModalName] = useState(null);
  const handleReport = useActionWithAccount("report a review", () =>
    setModalName("report"),
  );
  const closeModal = () => setModalName(null);

  const closeScreen = () => {
    closeModal();
    navigation.goBack();
  };

  const authorActions = [
    {
      title: "Edit review",
      icon: "edit-2",
      onPress: () =>
        navigation.navigate("ReviewEditor", {
          property: review.property,
          review,
        }),
    },
    {
      title: "Delete review",
      icon: "trash-2",
      tone: "danger",
      onPress: () => setModalName("delete"),
    },
  ];
  const readerActions = [
    { title: "Report review", icon: "flag", onPress: handleReport },
    !review.author.isDeleted && {
      title: "Block author",
      icon: "slash",
      tone: "danger",
      onPress: () => setModalName("block"),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label="Review options"
        onPress={() => setModalName("menu")}
      />
      {modalName === "menu" ? (
        <ActionMenuModal
          title={
            review.isOwn
              ? "Your review"
              : `Review by ${review.author.displayName}`
          }
          subtitle={formatStreetLine(review.property)}
          actions={review.isOwn ? authorActions : readerActions}
          onClose={closeModal}
        />
      ) : null}
      {modalName === "report" ? (
        <ReportReviewModal review={review} onClose={closeModal} />
      ) : null}
      {modalName === "block" ? (
        <BlockAuthorModal
          review={review}
          onBlocked={closeScreen}
          onClose={closeModal}
        />
      ) : null}
      {modalName === "delete" ? (
        <DeleteReviewModal
          review={review}
          onDeleted={closeScreen}
          onClose={closeModal}
        />
      ) : null}
    </>
  );
};

export default ReviewMenu;
