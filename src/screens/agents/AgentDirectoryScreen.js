import { useState } from "react";

import AgentRow from "../../components/agents/AgentRow";
import AgentSearchField from "../../components/agents/AgentSearchField";
import FollowButton from "../../components/agents/FollowButton";
import NoMatchingAgentsState from "../../components/agents/NoMatchingAgentsState";
import Chip from "../../components/controls/Chip";
import ChipRow from "../../components/controls/ChipRow";
import EmptyState from "../../components/feedback/EmptyState";
import RowListSkeleton from "../../components/feedback/RowListSkeleton";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import { useAgentDirectory } from "../../hooks/agents/useAgents";

const AgentDirectoryScreen = () => {
  const [searchText, setSearchText] = useState("");
  const [onlyFollowed, setOnlyFollowed] = useState(false);
  const agentsQuery = useAgentDirectory({ searchText, onlyFollowed });

  return (
    <Screen header={<StackHeader title="Agents" />}>
      <AgentSearchField onSearch={setSearchText} />
      <ChipRow>
        <Chip
          label="All agents"
          isSelected={!onlyFollowed}
          onPress={() => setOnlyFollowed(false)}
        />
        <Chip
          label="Following"
          isSelected={onlyFollowed}
          onPress={() => setOnlyFollowed(true)}
        />
      </ChipRow>
      <PagedList
        query={agentsQuery}
        renderItem={(agent) => (
          <AgentRow
            agent={agent}
            action={<FollowButton agentId={agent.id} />}
          />
        )}
        skeleton={<RowListSkeleton />}
        keyboardDismissMode="on-drag"
        emptyState={
          searchText ? (
            <NoMatchingAgentsState />
          ) : (
            <EmptyState
              icon="users"
              title="No agents yet"
              message={
                onlyFollowed
                  ? "The agents you follow will be listed here."
                  : "Agents are listed here as soon as they join."
              }
            />
          )
        }
      />
    </Screen>
  );
};

export default AgentDirectoryScreen;
