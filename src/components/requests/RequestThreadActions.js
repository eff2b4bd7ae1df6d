import { useNavigation } from "@react-navigation/native";

import FollowButton from "../agents/FollowButton";
import Button from "../controls/Button";

const RequestThreadActions = ({ request, onWithdraw }) => {
  const navigation = useNavigation();
  const { status, agent, property, question } = request;

  if (status === "open") {
    return (
      <Button
        label="Withdraw request"
        variant="secondary"
        className="grow"
        onPress={onWithdraw}
      />
    );
  }
  if (status === "answered") {
    return (
      <>
        <Button
          label="Ask more"
          variant="secondary"
          className="grow basis-32"
          onPress={() => navigation.navigate("AskAgent", { property })}
        />
        {agent ? (
          <FollowButton
            agentId={agent.id}
            label="Follow agent"
            variant="primary"
            isCompact={false}
            className="grow basis-32"
          />
        ) : null}
      </>
    );
  }
  return (
    <Button
      label="Ask again"
      className="grow"
      onPress={() => navigation.navigate("AskAgent", { property, question })}
    />
  );
};

export default RequestThreadActions;
