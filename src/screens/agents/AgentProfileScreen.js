import { useState } from "react";

import AgentProfileContent from "../../components/agents/AgentProfileContent";
import AgentProfileSkeleton from "../../components/agents/AgentProfileSkeleton";
import FollowButton from "../../components/agents/FollowButton";
import Button from "../../components/controls/Button";
import QueryContent from "../../components/feedback/QueryContent";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import { useAgent, useAgentReviews } from "../../hooks/agents/useAgents";
import { useUser } from "../../hooks/useUser";
import ShareModal from "../../modals/sharing/ShareModal";
import { getAvailableData } from "../../utils/queries";

const AgentProfileScreen = ({ navigation, route }) => {
  const { agentId } = route.params;
  const isOwner = useUser().id === agentId;
  const agentQuery = useAgent(agentId);
  const agent = getAvailableData(agentQuery);
  const reviewsQuery = useAgentReviews(agentId);
  const [isSharing, setIsSharing] = useState(false);

  const handleShare = () => setIsSharing(true);
  const handleRefresh = () =>
    Promise.all([agentQuery.refetch(), reviewsQuery.refetch()]);

  const actions = isOwner ? (
    <>
      <Button
        label="Share"
        icon="share"
        variant="secondary"
        className="grow basis-32"
        onPress={handleShare}
      />
      <Button
        label="Stats"
        icon="bar-chart-2"
        className="grow basis-32"
        onPress={() => navigation.navigate("AgentStats")}
      />
    </>
  ) : (
    <FollowButton
      agentId={agentId}
      variant="primary"
      isCompact={false}
      className="grow"
    />
  );

  return (
    <Screen
      header={<StackHeader title={isOwner ? "Your profile" : "Agent"} />}
      actions={agent ? actions : null}
    >
      <QueryContent query={agentQuery} skeleton={<AgentProfileSkeleton />}>
        {() => (
          <AgentProfileContent
            agent={agent}
            reviewsQuery={reviewsQuery}
            isOwner={isOwner}
            onShare={handleShare}
            onRefresh={handleRefresh}
          />
        )}
      </QueryContent>
      {agent && isSharing ? (
        <ShareModal
          target={{ kind: "agent", id: agentId, title: agent.displayName }}
          onClose={() => setIsSharing(false)}
        />
      ) : null}
    </Screen>
  );
};

export default AgentProfileScreen;
