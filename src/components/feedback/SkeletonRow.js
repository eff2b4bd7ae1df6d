import { View } from "react-native";

const SkeletonRow = () => (
  <View className="flex-row items-center gap-3">
    <View className="h-target w-target rounded-full bg-surface-muted" />
    <View className="flex-1 gap-2">
      <View className="h-3.5 w-2/5 rounded-full bg-surface-muted" />
      <View className="h-2.5 w-3/5 rounded-full bg-surface-muted" />
    </View>
  </View>
);

export default SkeletonRow;
