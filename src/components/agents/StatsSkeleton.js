import { View } from "react-native";

import Skeleton from "../feedback/Skeleton";

const StatsSkeleton = () => (
  <Skeleton className="gap-6 px-gutter pt-3">
    <View className="flex-row gap-3">
      <View className="h-20 flex-1 rounded-card bg-surface-muted" />
      <View className="h-20 flex-1 rounded-card bg-surface-muted" />
    </View>
    <View className="h-4 w-2/5 rounded-full bg-surface-muted" />
    <View className="h-40 rounded-card bg-surface-muted" />
    <View className="h-4 w-1/2 rounded-full bg-surface-muted" />
    <View className="h-10 rounded-input bg-surface-muted" />
    <View className="h-10 rounded-input bg-surface-muted" />
  </Skeleton>
);

export default StatsSkeleton;
