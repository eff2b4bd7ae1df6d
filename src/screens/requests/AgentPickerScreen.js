import { useState } from "react";

import AgentRow from "../../components/agents/AgentRow";
import AgentSearchField from "../../components/agents/AgentSearchField";
import NoMatchingAgentsState from "../../components/agents/NoMatchingAgentsState";
import Button from "../../components/controls/Button";
import EmptyState from "../../components/feedback/EmptyState";
import RowListSkeleton from "../../components/feedback/RowListSkeleton";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import { useAvailableAgents } from "../../hooks/requests/useRequests";
import { formatStreetLine } from "../../utils/addresses";

const AgentPickerScreen = ({ route, navigation }) => {
  const { property } = route.params;
  const [searchText, setSearchText] = useState("");
  const agentsQuery = useAvailableAgents({
    propertyId: property.id,
    searchText,
  });

  const renderAgent = (agent) => (
    <AgentRow
      agent={agent}
      action={
        <Button
          label="Choose"
          aria-label={`Choose ${agent.displayName}`}
          variant="tinted"
          isCompact
          onPress={() =>
            navigation.popTo("AskAgent", { agent }, { merge: true })
          }
        />
      }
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
      <PagedList
        query={agentsQuery}
        renderItem={renderAgent}
        skeleton={<RowListSkeleton />}
        keyboardDismissMode="on-drag"
        emptyState={
          searchText ? (
            <NoMatchingAgentsState />
          ) : (
            <EmptyState
              icon="users"
              title="No agents available"
              message="No verified agent is taking questions about this home right now."
            />
          )
        }
      />
    </Screen>
  );
};

export default AgentPickerScreen;
