import { View } from "react-native";

import { COLORS } from "../../constants/theme";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const AuthorName = ({ name, isVerified = false }) => (
  <View className="flex-row items-center gap-1.5">
    <Typography weight="semibold" numberOfLines={2} className="shrink">
      {name}
    </Typography>
    {isVerified ? (
      <View accessible role="img" aria-label="Verified agent">
        <Icon name="check-circle" size={15} color={COLORS.accent.DEFAULT} />
      </View>
    ) : null}
  </View>
);

export default AuthorName;
