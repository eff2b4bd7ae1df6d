import { useNavigation } from "@react-navigation/native";

import { REJECTED_LICENCE_TEXT } from "../../constants/licenceMessages";
import { useUser } from "../../hooks/useUser";
import EmptyState from "../feedback/EmptyState";

const describeEmptyInbox = (
  status,
  { verified, isLicenceRejected, acceptsRequests },
) => {
  if (status === "answered") {
    return {
      icon: "check-circle",
      title: "No answers yet",
      message: "The questions you answer are kept here.",
    };
  }
  if (isLicenceRejected) return { icon: "shield", ...REJECTED_LICENCE_TEXT };
  if (!verified) {
    return {
      icon: "shield",
      title: "We're checking your license",
      message:
        "Buyers can ask you once you're verified. Until then, you can write reviews and gain followers.",
    };
  }
  if (!acceptsRequests) {
    return {
      icon: "pause-circle",
      title: "Requests are paused",
      message: "Turn them back on when you have time to answer.",
    };
  }
  return {
    icon: "inbox",
    title: "You're all caught up",
    message: "When a buyer asks for a second opinion, it will appear here.",
  };
};

const EmptyInbox = ({ status }) => {
  const navigation = useNavigation();
  const { agentProfile } = useUser();
  const reviewAction = {
    label: "Find a home to review",
    onPress: () => navigation.navigate("Map"),
  };

  return (
    <EmptyState
      secondaryIcon="message-circle"
      action={agentProfile.verified ? null : reviewAction}
      {...describeEmptyInbox(status, agentProfile)}
    />
  );
};

export default EmptyInbox;
