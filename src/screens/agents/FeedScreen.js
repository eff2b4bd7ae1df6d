import EmptyFeed from "../../components/agents/EmptyFeed";
import IconButton from "../../components/controls/IconButton";
import AccountRequiredState from "../../components/feedback/AccountRequiredState";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";
import ReviewCard from "../../components/reviews/ReviewCard";
import ReviewListSkeleton from "../../components/reviews/ReviewListSkeleton";
import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useFeedReviews } from "../../hooks/agents/useAgents";
import { useFollowedAgentIds } from "../../hooks/agents/useFollows";
import { useScopeRefresh } from "../../hooks/useScopeRefresh";
import { useUser } from "../../hooks/useUser";
import { formatCount } from "../../utils/text";

const FeedList = ({ hasFollows }) => {
  const reviewsQuery = useFeedReviews();
  const refreshFeed = useScopeRefresh(QUERY_SCOPES.feed);
  return (
    <PagedList
      query={reviewsQuery}
      onRefresh={refreshFeed}
      renderItem={(review) => <ReviewCard review={review} />}
      skeleton={<ReviewListSkeleton />}
      emptyState={<EmptyFeed hasFollows={hasFollows} />}
    />
  );
};

const FeedScreen = ({ navigation }) => {
  const { isAnonymous } = useUser();
  const { data: agentIds = [] } = useFollowedAgentIds();
  const hasFollows = agentIds.length > 0;

  return (
    <Screen
      header={
        <TabHeader
          title="Feed"
          subtitle={
            hasFollows
              ? `From ${formatCount(agentIds.length, "agent")} you follow`
              : null
          }
          trailing={
            <IconButton
              icon="user-plus"
              label="Find agents"
              isFloating
              onPress={() => navigation.navigate("AgentDirectory")}
            />
          }
        />
      }
    >
      {isAnonymous ? (
        <AccountRequiredState
          icon="rss"
          secondaryIcon="star"
          title="Follow agents you trust"
          message="With a free account, their newest reviews of homes come straight to you."
        />
      ) : (
        <FeedList hasFollows={hasFollows} />
      )}
    </Screen>
  );
};

export default FeedScreen;
