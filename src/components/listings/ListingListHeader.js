import { View } from "react-native";

import QueryContent from "../feedback/QueryContent";
import RowListSkeleton from "../feedback/RowListSkeleton";
import Section from "../layout/Section";

import UnansweredConcernSection from "./UnansweredConcernSection";
import UnverifiedAgentNotice from "./UnverifiedAgentNotice";

const ListingListHeader = ({ listings = [], concernsQuery, isVerified }) => {
  const canAnswer =
    isVerified && listings.some(({ status }) => status === "approved");

  return (
    <View className="gap-6 pb-3">
      {isVerified ? null : <UnverifiedAgentNotice />}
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
};

export default ListingListHeader;
