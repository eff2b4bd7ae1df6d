import { View } from "react-native";

import Icon from "../display/Icon";
import Typography from "../display/Typography";

const DragHint = () => (
  <View className="flex-row items-center justify-center gap-1.5 px-gutter py-4">
    <Icon name="menu" size={14} tone="secondary" />
    <Typography variant="caption" tone="secondary" className="shrink">
      Drag to rank. Tap to move or delete.
    </Typography>
  </View>
);

export default DragHint;
