import { useState } from "react";

import AgentList from "../../components/agents/AgentList";
import AgentSearchField from "../../components/agents/AgentSearchField";
import Button from "../../components/controls/Button";
import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import { useAvailableAgents } from "../../hooks/requests/useRequests";
import { formatStreetLine } from "../../utils/addresses";

const AgentPickerScreen = ({ navigation, route }) => {
  const { property } = route.params;
  const [searchText, setSearchText] = useState("");
  const agentsQuery = useAvailableAgents({
    propertyId: property.id,
    searchText,
  });

  const renderChooseButton = (agent) => (
    <Button
      label="Choose"
      aria-label={`Choose ${agent.displayName}`}
      variant="tinted"
      isCompact
      onPress={() => navigation.popTo("AskAgent", { agent }, { merge: true })}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Choose an agent"
          subtitle={formatStreetLine(property)}
        />
      }
    >
      <AgentSearchField onSearch={setSearchText} />
      <AgentList
        query={agentsQuery}
        searchText={searchText}
        renderAction={renderChooseButton}
        emptyState={
          <EmptyState
            icon="users"
            title="No agents available"
            message="No verified agent is taking questions about this home right now."
          />
        }
      />
    </Screen>
  );
};

export default AgentPickerScreen;
