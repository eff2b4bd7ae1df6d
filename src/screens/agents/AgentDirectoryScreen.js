import { useState } from "react";

import AgentList from "../../components/agents/AgentList";
import AgentSearchField from "../../components/agents/AgentSearchField";
import FollowButton from "../../components/agents/FollowButton";
import Chip from "../../components/controls/Chip";
import ChipRow from "../../components/controls/ChipRow";
import EmptyState from "../../components/feedback/EmptyState";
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
      <AgentList
        query={agentsQuery}
        searchText={searchText}
        renderAction={(agent) => <FollowButton agentId={agent.id} />}
        emptyState={
          <EmptyState
            icon="users"
            title="No agents yet"
            message={
              onlyFollowed
                ? "The agents you follow will be listed here."
                : "Agents are listed here as soon as they join."
            }
          />
        }
      />
    </Screen>
  );
};

export default AgentDirectoryScreen;
