import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator } from "react-native";

import { COLORS } from "../../constants/theme";
import { useUpdateAccount } from "../../hooks/account/useUpdateAccount";
import ListRow from "../controls/ListRow";
import SwitchRow from "../controls/SwitchRow";

import MenuSection from "./MenuSection";

const ROLE_SUBTITLES = {
  buyer: "Shows My homes and Requests",
  agent: "Shows Listings and Inbox",
};

const RoleSwitchRow = ({ user }) => {
  const updateAccount = useUpdateAccount();
  const role = user.role === "agent" ? "buyer" : "agent";
  return (
    <ListRow
      icon="repeat"
      title={`Switch to ${role}`}
      subtitle={ROLE_SUBTITLES[role]}
      hasChevron={false}
      trailing={
        updateAccount.isPending ? (
          <ActivityIndicator
            aria-label="Switching"
            color={COLORS.accent.DEFAULT}
          />
        ) : null
      }
      onPress={() => updateAccount.mutate({ role })}
    />
  );
};

const NotificationMailRow = ({ user }) => {
  const { mutate, isPending, variables } = useUpdateAccount();
  return (
    <SwitchRow
      icon="bell"
      title="Email notifications"
      subtitle={
        user.agentProfile
          ? "Requests, answers and claims"
          : "When an agent answers you"
      }
      value={(isPending ? variables : user).wantsNotificationMail}
      disabled={isPending}
      onChange={(wantsNotificationMail) => mutate({ wantsNotificationMail })}
    />
  );
};

const SettingsSection = ({ user }) => {
  const navigation = useNavigation();
  return (
    <MenuSection title="Settings">
      <ListRow
        icon="edit-2"
        title="Edit profile"
        onPress={() => navigation.navigate("EditProfile")}
      />
      {user.agentProfile ? (
        <RoleSwitchRow user={user} />
      ) : (
        <ListRow
          icon="key"
          title="Add the agent role"
          subtitle="For licensed real estate agents"
          onPress={() =>
            navigation.navigate("EditProfile", { isAddingAgentRole: true })
          }
        />
      )}
      <NotificationMailRow user={user} />
    </MenuSection>
  );
};

export default SettingsSection;
