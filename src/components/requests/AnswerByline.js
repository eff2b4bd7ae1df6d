import { useNavigation } from "@react-navigation/native";

import { formatElapsedTime } from "../../utils/dates";
import { getRecipientName } from "../../utils/opinionRequests";
import Touchable from "../controls/Touchable";
import AuthorByline from "../reviews/AuthorByline";

/** Names the agent who answered `request`, and opens their profile unless it was deleted. */
const AnswerByline = ({ request }) => {
  const navigation = useNavigation();
  const { agent, answeredAt } = request;
  const author = {
    displayName: getRecipientName(request),
    isDeleted: !agent,
    agent,
  };

  return (
    <Touchable
      disabled={author.isDeleted}
      className="flex-row self-stretch"
      onPress={() => navigation.navigate("AgentProfile", { agentId: agent.id })}
    >
      <AuthorByline author={author} detail={formatElapsedTime(answeredAt)} />
    </Touchable>
  );
};

export default AnswerByline;
