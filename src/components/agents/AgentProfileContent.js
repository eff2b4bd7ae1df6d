import { View } from "react-native";

import Notice from "../display/Notice";
import PagedList from "../layout/PagedList";
import Section from "../layout/Section";
import ReviewCard from "../reviews/ReviewCard";
import ReviewListSkeleton from "../reviews/ReviewListSkeleton";

import AgentSummary from "./AgentSummary";
import NoAgentReviewsState from "./NoAgentReviewsState";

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
    emptyState={<NoAgentReviewsState agent={agent} isOwner={isOwner} />}
  />
);

export default AgentProfileContent;
