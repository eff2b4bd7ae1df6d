import AccountRequiredState from "../../components/feedback/AccountRequiredState";
import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";
import SentRequestList from "../../components/requests/SentRequestList";
import { useUser } from "../../hooks/useUser";

const RequestListScreen = () => {
  const { isAnonymous } = useUser();
  return (
    <Screen
      header={
        <TabHeader
          title="Requests"
          subtitle="Second opinions, without your name"
        />
      }
    >
      {isAnonymous ? (
        <AccountRequiredState
          icon="message-circle"
          secondaryIcon="eye-off"
          title="Get a second opinion"
          message="With a free account, you can ask a verified agent about any home. They never see who asked."
        />
      ) : (
        <SentRequestList />
      )}
    </Screen>
  );
};

export default RequestListScreen;
