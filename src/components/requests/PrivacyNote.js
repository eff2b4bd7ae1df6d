import { View } from "react-native";

import Icon from "../display/Icon";
import Typography from "../display/Typography";

const PrivacyNote = ({ children }) => (
  <View className="flex-row gap-1.5">
    <View className="pt-px">
      <Icon name="eye-off" size={14} tone="secondary" />
    </View>
    <Typography variant="caption" tone="secondary" className="shrink">
      {children}
    </Typography>
  </View>
);

export default PrivacyNote;
