import { View } from "react-native";

import Skeleton from "../feedback/Skeleton";
import SkeletonRow from "../feedback/SkeletonRow";

const ReviewListSkeleton = ({ reviewCount = 2 }) => (
  <Skeleton className="gap-8">
    {Array.from({ length: reviewCount }, (_, index) => (
      <View key={index} className="gap-3">
        <SkeletonRow />
        <View className="h-32 rounded-card bg-surface-muted" />
        <View className="h-4 w-1/2 rounded-full bg-surface-muted" />
        <View className="h-3 rounded-full bg-surface-muted" />
        <View className="h-3 w-2/3 rounded-full bg-surface-muted" />
      </View>
    ))}
  </Skeleton>
);

export default ReviewListSkeleton;
