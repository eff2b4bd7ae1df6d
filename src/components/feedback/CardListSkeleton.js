import { View } from "react-native";

import Skeleton from "./Skeleton";

const CardListSkeleton = ({ cardCount = 3 }) => (
  <Skeleton className="gap-4">
    {Array.from({ length: cardCount }, (_, index) => (
      <View
        key={index}
        className="gap-3.5 rounded-card border border-surface-muted p-4"
      >
        <View className="h-6 w-20 rounded-full bg-surface-muted" />
        <View className="h-5 w-1/2 rounded-full bg-surface-muted" />
        <View className="h-3 rounded-full bg-surface-muted" />
        <View className="h-3 w-3/4 rounded-full bg-surface-muted" />
      </View>
    ))}
  </Skeleton>
);

export default CardListSkeleton;
