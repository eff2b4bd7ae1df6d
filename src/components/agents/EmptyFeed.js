import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useSuggestedAgents } from "../../hooks/agents/useAgents";
import EmptyState from "../feedback/EmptyState";
import Section from "../layout/Section";

import AgentRow from "./AgentRow";
import FollowButton from "./FollowButton";

const EmptyFeed = ({ hasFollows }) => {
  const navigation = useNavigation();
  const { data: agents = [] } = useSuggestedAgents();

  return (
    <View className="gap-3">
      {" "}
      <EmptyState
        icon="rss"
        secondaryIcon="star"
        title={hasFollows ? "No reviews yet" : "Follow a few agents"}
        message={
          hasFollows
            ? "When an agent you follow reviews a home, it will appear here."
            : "They walk through homes every week. Their reviews will appear here."
        }
        action={{
          label: "Browse all agents",
          onPress: () => navigation.navigate("AgentDirectory"),
        }}
      />
      {agents.length > 0 ? (
        <Section title="Suggested agents">
          <View>
            {agents.map((agent) => (
              <AgentRow
                key={agent.id}
                agent={agent}
                action={<FollowButton agentId={agent.id} />}
              />
            ))}
          </View>
        </Section>
      ) : null}
    </View>
  );
};

export default EmptyFeed;
