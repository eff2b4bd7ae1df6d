import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatCount, joinDetails, preventWrapping } from "../../utils/text";
import Touchable from "../controls/Touchable";
import Avatar from "../display/Avatar";
import Typography from "../display/Typography";
import AuthorName from "../reviews/AuthorName";

const formatActivity = ({ reviewCount, followerCount }) =>
  joinDetails(
    reviewCount > 0 ? formatCount(reviewCount, "review") : "No reviews yet",
    followerCount > 0 &&
      preventWrapping(formatCount(followerCount, "follower")),
  );

/** Opens the agent's profile. `action` is a button beside the row. */
const AgentRow = ({ agent, action }) => {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 border-b border-surface-muted py-3">
      <Touchable
        className="grow basis-40 flex-row items-center gap-3"
        onPress={() =>
          navigation.navigate("AgentProfile", { agentId: agent.id })
        }
      >
        <Avatar name={agent.displayName} />
        <View className="flex-1">
          <AuthorName name={agent.displayName} isVerified={agent.verified} />
          <Typography variant="small" tone="body" numberOfLines={2}>
            {agent.brokerage}, {agent.region}
          </Typography>
          <Typography variant="caption" tone="secondary">
            {formatActivity(agent)}
          </Typography>
        </View>
      </Touchable>
      {action}
    </View>
  );
};

export default AgentRow;
