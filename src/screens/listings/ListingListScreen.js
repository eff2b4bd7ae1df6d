import { useState } from "react";

import EmptyState from "../../components/feedback/EmptyState";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";
import ListingCard from "../../components/listings/ListingCard";
import ListingListHeader from "../../components/listings/ListingListHeader";
import { QUERY_SCOPES } from "../../constants/queryScopes";
import {
  useListings,
  useUnansweredConcerns,
} from "../../hooks/listings/useListings";
import { useScopeRefresh } from "../../hooks/useScopeRefresh";
import { useUser } from "../../hooks/useUser";
import ListingMenuModal from "../../modals/listings/ListingMenuModal";
import ReleaseClaimModal from "../../modals/listings/ReleaseClaimModal";
import { formatCount } from "../../utils/text";

const formatSubtitle = ({ data: concerns = [], hasNextPage }) => {
  if (concerns.length === 0) return "What people say about the homes you list";
  const subtitle = `${formatCount(concerns.length, "concern")} to answer`;
  return hasNextPage ? `More than ${subtitle}` : subtitle;
};

const ListingListScreen = ({ navigation }) => {
  const isVerified = useUser().agentProfile.verified;
  const listingsQuery = useListings();
  const concernsQuery = useUnansweredConcerns();
  const refreshListings = useScopeRefresh(QUERY_SCOPES.listings);
  const [listingInMenu, setListingInMenu] = useState(null);
  const [listingToRelease, setListingToRelease] = useState(null);

  return (
    <Screen
      header={
        <TabHeader title="Listings" subtitle={formatSubtitle(concernsQuery)} />
      }
    >
      <PagedList
        query={listingsQuery}
        header={
          <ListingListHeader
            listings={listingsQuery.data}
            concernsQuery={concernsQuery}
            isVerified={isVerified}
          />
        }
        renderItem={(listing) => (
          <ListingCard
            listing={listing}
            onOpenMenu={() => setListingInMenu(listing)}
          />
        )}
        onRefresh={refreshListings}
        emptyState={
          <EmptyState
            icon="key"
            title="No listings yet"
            message="Claim a home you're selling to answer its reviews and make a report for your seller."
            action={{
              label: "Find your listing",
              onPress: () => navigation.navigate("Map"),
            }}
          />
        }
      />
      {listingInMenu ? (
        <ListingMenuModal
          listing={listingInMenu}
          onRelease={() => setListingToRelease(listingInMenu)}
          onClose={() => setListingInMenu(null)}
        />
      ) : null}
      {listingToRelease ? (
        <ReleaseClaimModal
          listing={listingToRelease}
          onClose={() => setListingToRelease(null)}
        />
      ) : null}
    </Screen>
  );
};

export default ListingListScreen;
