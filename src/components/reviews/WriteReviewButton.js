import { useNavigation } from "@react-navigation/native";

import { usePropertyReviews } from "../../hooks/reviews/useReviews";
import Button from "../controls/Button";

/** Opens the review editor. A user has one review of `property`, so afterwards it offers an edit. */
const WriteReviewButton = ({ property, ...buttonProps }) => {
  const navigation = useNavigation();
  const { data: reviews = [] } = usePropertyReviews(property.id);
  const review = reviews.find(({ isOwn }) => isOwn);

  return (
    <Button
      label={review ? "Edit review" : "Write review"}
      onPress={() => navigation.navigate("ReviewEditor", { property, review })}
      {...buttonProps}
    />
  );
};

export default WriteReviewButton;
