import EmptyState from "../../components/feedback/EmptyState";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import ReviewCard from "../../components/reviews/ReviewCard";
import ReviewListSkeleton from "../../components/reviews/ReviewListSkeleton";
import { useOwnReviews } from "../../hooks/reviews/useReviews";
import { useOpenMapAction } from "../../hooks/useOpenMapAction";

const OwnReviewListScreen = () => {
  const openMapAction = useOpenMapAction();
  const reviewsQuery = useOwnReviews();
  return (
    <Screen header={<StackHeader title="My reviews" />}>
      <PagedList
        query={reviewsQuery}
        renderItem={(review) => (
          <ReviewCard review={review} hasAuthor={false} />
        )}
        skeleton={<ReviewListSkeleton />}
        emptyState={
          <EmptyState
            icon="star"
            title="You haven't written a review yet"
            message="Been inside a home? Tell other buyers what the photos don't show."
            action={openMapAction}
          />
        }
      />
    </Screen>
  );
};

export default OwnReviewListScreen;
