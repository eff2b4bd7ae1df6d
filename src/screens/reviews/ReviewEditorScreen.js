import EmptyState from "../../components/feedback/EmptyState";
import RowListSkeleton from "../../components/feedback/RowListSkeleton";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import { usePropertyListing } from "../../hooks/listings/useListings";
import { useOwnPropertyReview } from "../../hooks/reviews/useReviews";
import { formatStreetLine } from "../../utils/addresses";

import ReviewForm from "./ReviewForm";

/** Edits the user's review of `property`, or starts one. The `review` param is used offline. */
const ReviewEditorScreen = ({ navigation, route }) => {
  const { property } = route.params;
  const { data: review = route.params.review, isFetched } =
    useOwnPropertyReview(property.id);
  const { data: listing } = usePropertyListing(property.id);
  const isOwnListing = listing?.ownClaim?.status === "approved";

  // A failed lookup also opens the form, so that a draft can be written without a connection.
  if (isFetched && !isOwnListing)
    return <ReviewForm property={property} review={review} />;
  return (
    <Screen header={<StackHeader isModal title={formatStreetLine(property)} />}>
      <ScrollContent className="grow px-gutter">
        {isOwnListing ? (
          <EmptyState
            icon="key"
            title="This is your listing"
            message="You can't review it, but you can answer the concerns in other people's reviews."
            action={{
              label: "Seller report",
              onPress: () =>
                navigation.replace("SellerReport", { propertyId: property.id }),
            }}
          />
        ) : (
          <RowListSkeleton />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default ReviewEditorScreen;
