import { View } from "react-native";

import ReviewStatsRow from "../../components/agents/ReviewStatsRow";
import StatsOverview from "../../components/agents/StatsOverview";
import StatsSkeleton from "../../components/agents/StatsSkeleton";
import EmptyState from "../../components/feedback/EmptyState";
import QueryContent from "../../components/feedback/QueryContent";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import Section from "../../components/layout/Section";
import StackHeader from "../../components/layout/StackHeader";
import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useAgentStats, useReviewStats } from "../../hooks/agents/useAgents";
import { useOpenMapAction } from "../../hooks/useOpenMapAction";
import { useScopeRefresh } from "../../hooks/useScopeRefresh";

const StatsContent = ({ stats }) => {
  const openMapAction = useOpenMapAction();
  const reviewsQuery = useReviewStats();
  const refreshStats = useScopeRefresh(QUERY_SCOPES.agents);
  return (
    <PagedList
      query={reviewsQuery}
      onRefresh={refreshStats}
      header={
        <View className="gap-6">
          <StatsOverview stats={stats} />
          <Section title="Reads per review" />
        </View>
      }
      renderItem={(review) => <ReviewStatsRow review={review} />}
      skeleton={null}
      emptyState={
        <EmptyState
          title="No reviews yet"
          message="Review a home you've walked through, and see here how many people read it."
          action={openMapAction}
        />
      }
    />
  );
};

const AgentStatsScreen = () => {
  const statsQuery = useAgentStats();

  return (
    <Screen header={<StackHeader title="Stats" />}>
      <QueryContent query={statsQuery} skeleton={<StatsSkeleton />}>
        {(stats) => <StatsContent stats={stats} />}
      </QueryContent>
    </Screen>
  );
};

export default AgentStatsScreen;
