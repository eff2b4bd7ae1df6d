import { View } from "react-native";

import { usePropertyReviews } from "../../hooks/reviews/useReviews";
import { showErrorToast } from "../../utils/toast";
import Button from "../controls/Button";
import Typography from "../display/Typography";
import QueryContent from "../feedback/QueryContent";
import RowListSkeleton from "../feedback/RowListSkeleton";
import Section from "../layout/Section";
import ReviewRow from "../reviews/ReviewRow";
import StarRating from "../scores/StarRating";

const NoReviews = () => (
  <View className="items-center gap-1 rounded-card bg-surface-subtle px-5 py-8">
    <StarRating score={0} size={22} />
    <Typography weight="semibold" className="mt-2 text-center">
      No reviews yet — be the first.
    </Typography>
    <Typography variant="small" tone="muted" className="text-center">
      Seen it in person? Tell other buyers what the listing photos leave out.
    </Typography>
  </View>
);

const PropertyReviewSection = ({ propertyId }) => {
  const query = usePropertyReviews(propertyId);

  const renderReviews = (reviews) =>
    reviews.length === 0 ? (
      <NoReviews />
    ) : (
      <View className="-mt-4">
        {reviews.map((review) => (
          <ReviewRow key={review.id} review={review} />
        ))}
      </View>
    );

  return (
    <Section title="Reviews">
      <QueryContent query={query} skeleton={<RowListSkeleton rowCount={2} />}>
        {renderReviews}
      </QueryContent>
      {query.hasNextPage ? (
        <Button
          label="Show more reviews"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={() =>
            query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)
          }
        />
      ) : null}
    </Section>
  );
};

export default PropertyReviewSection;
