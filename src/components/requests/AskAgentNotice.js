import { useNavigateWithAccount } from "../../hooks/useNavigateWithAccount";
import Notice from "../display/Notice";

/** Opens "Ask an agent". `property.id` is null until a home added offline has synced. */
const AskAgentNotice = ({ property }) => {
  const navigateWithAccount = useNavigateWithAccount("ask an agent");
  const stateProps = property.id
    ? {
        message: "A second opinion, without your name",
        onPress: () => navigateWithAccount("AskAgent", { property }),
      }
    : { message: "Available once this home has synced", tone: "muted" };

  return (
    <Notice
      icon="eye-off"
      title="Ask an agent"

      {...stateProps}
    />
  );
};

export default AskAgentNotice;
