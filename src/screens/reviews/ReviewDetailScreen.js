import { useState } from "react";

import Button from "../../components/controls/Button";
import QueryContent from "../../components/feedback/QueryContent";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import ReviewDetails from "../../components/reviews/ReviewDetails";
import ReviewListSkeleton from "../../components/reviews/ReviewListSkeleton";
import { useRecordRead } from "../../hooks/reviews/useReviewMutations";
import { useReview } from "../../hooks/reviews/useReviews";
import ShareModal from "../../modals/sharing/ShareModal";
import { formatStreetLine } from "../../utils/addresses";
import { getAvailableData } from "../../utils/queries";

import ReviewMenu from "./ReviewMenu";

const ReviewDetailScreen = ({ navigation, route }) => {
  const { reviewId } = route.params;
  const reviewQuery = useReview(reviewId);
  const [isSharing, setIsSharing] = useState(false);
  const review = getAvailableData(reviewQuery);
  useRecordRead(reviewId);

  const header = review ? (
    <StackHeader
      title={formatStreetLine(review.property)}
      subtitle="Review"
      trailing={<ReviewMenu review={review} />}
    />
  ) : (
    <StackHeader title="Review" />
  );
  const actions = review ? (
    <>
      {review.status === "published" ? (
        <Button
          label="Share"
          icon="share"
          variant="secondary"
          className="grow basis-28"
          onPress={() => setIsSharing(true)}
        />
      ) : null}
      <Button
        label="See this home"
        className="grow basis-36"
        onPress={() =>
          navigation.navigate("Property", { propertyId: review.property.id })
        }
      />
    </>
  ) : null;

  return (
    <Screen header={header} actions={actions}>
      <ScrollContent
        className="grow px-gutter pt-3"
        onRefresh={reviewQuery.refetch}
      >
        <QueryContent
          query={reviewQuery}
          skeleton={<ReviewListSkeleton reviewCount={1} />}
        >
          {() => <ReviewDetails review={review} />}
        </QueryContent>
      </ScrollContent>
      {review && isSharing ? (
        <ShareModal
          target={{
            kind: "review",
            id: reviewId,
            title: formatStreetLine(review.property),
          }}
          onClose={() => setIsSharing(false)}
        />
      ) : null}
    </Screen>
  );
};

export default ReviewDetailScreen;
