import { useNavigation } from "@react-navigation/native";

import { useOpenMapAction } from "../../hooks/useOpenMapAction";
import EmptyState from "../feedback/EmptyState";

const NoAgentReviewsState = ({ agent, isOwner }) => {
  const navigation = useNavigation();
  const openMapAction = useOpenMapAction();
  if (isOwner) {
    return (
      <EmptyState
        title="Start with a home you know"
        message="Your reviews appear here, on the map and in your followers' feeds."
        action={{ ...openMapAction, variant: "secondary" }}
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

export default NoAgentReviewsState;
