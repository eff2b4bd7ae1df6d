import { useState } from "react";
import { View } from "react-native";

import EmptyState from "../../components/feedback/EmptyState";
import QueryContent from "../../components/feedback/QueryContent";
import RowListSkeleton from "../../components/feedback/RowListSkeleton";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import Section from "../../components/layout/Section";
import TabHeader from "../../components/layout/TabHeader";
import ClaimStatusNotice from "../../components/listings/ClaimStatusNotice";
import ListingCard from "../../components/listings/ListingCard";
import UnansweredConcernSection from "../../components/listings/UnansweredConcernSection";
import {
  useListings,
  useUnansweredConcerns,
} from "../../hooks/listings/useListings";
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
  const [listingInMenu, setListingInMenu] = useState(null);
  const [listingToRelease, setListingToRelease] = useState(null);
  const listings = listingsQuery.data ?? [];
  const canAnswer =
    isVerified && listings.some(({ status }) => status === "approved");

  const listHeader = (
    <View className="gap-6 pb-3">
      {isVerified ? null : <ClaimStatusNotice status="unverified" />}
      {canAnswer ? (
        <QueryContent
          query={concernsQuery}
          skeleton={<RowListSkeleton rowCount={2} />}
        >
          {() => <UnansweredConcernSection query={concernsQuery} />}
        </QueryContent>
      ) : null}
      {listings.length > 0 ? <Section title="Your listings" /> : null}
    </View>
  );

  return (
    <Screen
      header={
        <TabHeader title="Listings" subtitle={formatSubtitle(concernsQuery)} />
      }
    >
      <PagedList
        query={listingsQuery}
        header={listHeader}
        renderItem={(listing) => (
          <ListingCard
            listing={listing}
            onOpenMenu={() => setListingInMenu(listing)}
          />
        )}
        onRefresh={() =>
          Promise.all([listingsQuery.refetch(), concernsQuery.refetch()])
        }
        emptyState={
          <EmptyState
            icon="key"
            title="No listings yet"
            message="Claim a home you're selling to answer its reviews and make a report for your seller."
            action={
              isVerified
                ? {
                    label: "Find your listing",
                    onPress: () => navigation.navigate("Map"),
                  }
                : null
            }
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
