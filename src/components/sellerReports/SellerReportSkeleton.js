import { View } from "react-native";

import { SCORE_CATEGORIES } from "../../constants/scores";
import Skeleton from "../feedback/Skeleton";

const FIGURE_COUNT = 4;

const SellerReportSkeleton = () => (
  <Skeleton className="gap-6">
    <View className="gap-3">
      <View className="h-7 w-3/5 rounded-full bg-surface-muted" />
      <View className="h-3.5 w-2/5 rounded-full bg-surface-muted" />
    </View>
    <View className="flex-row flex-wrap gap-2.5">
      {Array.from({ length: FIGURE_COUNT }, (_, index) => (
        <View
          key={index}
          className="h-24 grow basis-32 rounded-card bg-surface-muted"
        />
      ))}
    </View>
    {SCORE_CATEGORIES.map(({ key }) => (
      <View key={key} className="gap-2">
        <View className="h-3.5 w-1/4 rounded-full bg-surface-muted" />
        <View className="h-2 rounded-full bg-surface-muted" />
        <View className="h-2 rounded-full bg-surface-muted" />
      </View>
    ))}
  </Skeleton>
);

export default SellerReportSkeleton;
