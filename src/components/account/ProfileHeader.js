import { View } from "react-native";

import VerificationBadge from "../agents/VerificationBadge";
import Avatar from "../display/Avatar";
import Badge from "../display/Badge";
import Typography from "../display/Typography";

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
    {user.agentProfile ? (
      <VerificationBadge isVerified={user.agentProfile.verified} />
    ) : (
      <Badge label="Buyer" icon="home" tone="accent" />
    )}
  </View>
);

export default ProfileHeader;
