import { useState } from "react";
import { View } from "react-native";

import AboutSection from "../../components/account/AboutSection";
import ActivitySection from "../../components/account/ActivitySection";
import GuestUpgradeCard from "../../components/account/GuestUpgradeCard";
import ProfileHeader from "../../components/account/ProfileHeader";
import SettingsSection from "../../components/account/SettingsSection";
import ListRow from "../../components/controls/ListRow";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import TabHeader from "../../components/layout/TabHeader";
import { useAccountRefresh } from "../../hooks/account/useAccountRefresh";
import { useUser } from "../../hooks/useUser";
import SignOutModal from "../../modals/account/SignOutModal";

const AccountScreen = ({ navigation }) => {
  const user = useUser();
  const refreshAccount = useAccountRefresh();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen header={<TabHeader title="Account" />}>
      <ScrollContent onRefresh={refreshAccount}>
        {user.isAnonymous ? (
          <GuestUpgradeCard />
        ) : (
          <>
            <ProfileHeader user={user} />
            <SettingsSection user={user} />
          </>
        )}
        <ActivitySection user={user} />
        <AboutSection />
        <View className="border-t border-stroke pt-2">
          <ListRow
            icon="log-out"
            title="Sign out"
            hasChevron={false}
            onPress={() => setIsSigningOut(true)}
          />
          <ListRow
            icon="trash-2"
            title="Delete account"
            tone="danger"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </View>
      </ScrollContent>
      {isSigningOut ? (
        <SignOutModal onClose={() => setIsSigningOut(false)} />
      ) : null}
    </Screen>
  );
};

export default AccountScreen;
