import { View } from "react-native";

import ListRow from "../controls/ListRow";

/** Summarizes what is about to be shared. It takes the props of a ListRow. */
const SharePreview = (rowProps) => (
  <View className="rounded-photo bg-surface-subtle px-3">
    <ListRow {...rowProps} />
  </View>
);

export default SharePreview;
