import { View } from "react-native";

import Skeleton from "../feedback/Skeleton";

const AgentProfileSkeleton = () => (
  <Skeleton className="items-center gap-4 px-gutter pt-3">
    <View className="h-20 w-20 rounded-full bg-surface-muted" />
    <View className="h-6 w-1/2 rounded-full bg-surface-muted" />
    <View className="h-3.5 w-3/5 rounded-full bg-surface-muted" />
    <View className="h-6 w-1/3 rounded-full bg-surface-muted" />
    <View className="h-16 w-full rounded-photo bg-surface-muted" />
    <View className="mt-10 h-56 w-full rounded-card bg-surface-muted" />
  </Skeleton>
);

export default AgentProfileSkeleton;
