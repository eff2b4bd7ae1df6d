import { View } from "react-native";

import Skeleton from "../feedback/Skeleton";
import SkeletonRow from "../feedback/SkeletonRow";
import HeroScreen from "../layout/HeroScreen";

const PropertySkeleton = () => (
  <HeroScreen hero={<View className="h-56 bg-surface-muted" />}>
    <Skeleton className="gap-5">
      <View className="gap-3">
        <View className="h-7 w-3/5 rounded-full bg-surface-muted" />
        <View className="h-3.5 w-4/5 rounded-full bg-surface-muted" />
      </View>
      <View className="h-24 rounded-photo bg-surface-muted" />
      <View className="h-14 rounded-photo bg-surface-muted" />
      <SkeletonRow />
      <SkeletonRow />
    </Skeleton>
  </HeroScreen>
);

export default PropertySkeleton;
