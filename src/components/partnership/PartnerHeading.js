import { View } from "react-native";

import { useUser } from "../../hooks/useUser";
import Avatar from "../display/Avatar";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const PartnerHeading = ({ partner }) => (
  <View className="items-center gap-1">
    <View className="mb-2 flex-row items-center">
      <Avatar isLarge name={useUser().displayName} />
      <View className="-ml-2 rounded-full bg-surface p-1">
        {partner ? (
          <Avatar isLarge name={partner.displayName} />
        ) : (
          <View className="h-20 w-20 items-center justify-center rounded-full bg-surface-muted">
            <Icon name="plus" size={28} tone="muted" />
          </View>
        )}
      </View>
    </View>
    <Typography
      role="heading"
      variant="subtitle"
      className="max-w-full text-center"
    >
      {partner ? `You and ${partner.displayName}` : "Choose a home together"}
    </Typography>
    <Typography tone="secondary" className="text-center">
      You each score homes your own way. Ours ranks them by your average.
    </Typography>
  </View>
);

export default PartnerHeading;
