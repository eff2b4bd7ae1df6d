import { View } from "react-native";

import Avatar from "../display/Avatar";
import Badge from "../display/Badge";
import Typography from "../display/Typography";

const RoleBadge = ({ agentProfile }) => {
  if (!agentProfile) return <Badge label="Buyer" icon="home" tone="accent" />;
  return agentProfile.verified ? (
    <Badge label="Verified agent" icon="check-circle" tone="accent" />
  ) : (
    <Badge label="Verification pending" icon="clock" />
  );
};

const ProfileHeader = ({ user }) => (
  <View className="items-center gap-2.5">
    <Avatar name={user.displayName} isLarge />
    <View className="self-stretch">
      <Typography variant="subtitle" className="text-center">
        {user.displayName}
      </Typography>
      <Typography variant="small" tone="secondary" className="text-center">
        {user.email}
      </Typography>
    </View>
    <RoleBadge agentProfile={user.agentProfile} />
  </View>
);

export default ProfileHeader;
