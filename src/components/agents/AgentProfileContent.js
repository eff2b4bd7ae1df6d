import ReviewListSkeleton from "../reviews/ReviewListSkeleton";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import Notice from "../display/Notice";
import EmptyState from "../feedback/EmptyState";
import PagedList from "../layout/PagedList";
import Section from "../layout/Section";
import ReviewCard from "../reviews/ReviewCard";

import AgentSummary from "./AgentSummary";

const NoReviewsState = ({ agent, isOwner }) => {
  const navigation = useNavigation();
  if (isOwner) {
    return (
      <EmptyState
        title="Start with a home you know"
        message="Your reviews appear here, on the map and in your followers' feeds."
        action={{
          label: "Open the map",
          variant: "secondary",
          onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
        }}
      />
    );
  }
  // The count is public, so an empty list beside it means that the viewer blocked this agent.
  if (agent.reviewCount > 0) {
    return (
      <EmptyState
        title="You blocked this agent"
        message="Their reviews stay hidden until you unblock them."
        action={{
          label: "Blocked authors",
          variant: "secondary",
          onPress: () => navigation.navigate("BlockedAuthorList"),
        }}
      />
    );
  }
  return (
    <EmptyState
      title="No reviews yet"
      message="Followers will see the first one in their feed."
    />
  );
};

const AgentProfileContent = ({
  agent,
  reviewsQuery,
  isOwner,
  onShare,
  onRefresh,
}) => (
  <PagedList
    query={reviewsQuery}
    onRefresh={onRefresh}
    header={
      <View className="mb-3 gap-5">
        <AgentSummary agent={agent} />
        {isOwner && agent.followerCount === 0 ? (
          <Notice
            icon="users"
            title="Find your first follower"
            message="Send your profile to clients. Followers see every review you publish."
            onPress={onShare}
          />
        ) : null}
        {agent.reviewCount > 0 ? <Section title="Reviews" /> : null}
      </View>
    }
    renderItem={(review) => <ReviewCard review={review} hasAuthor={false} />}
    skeleton={<ReviewListSkeleton />}
    emptyState={<NoReviewsState agent={agent} isOwner={isOwner} />}
  />
);

export default AgentProfileContent;
