import { View } from "react-native";

import { useThumbnailSize } from "../../hooks/properties/useThumbnailSize";
import Skeleton from "../feedback/Skeleton";

const ROW_COUNT = 6;

const ThumbnailListSkeleton = () => {
  const size = useThumbnailSize();
  return (
    <Skeleton className="gap-6 py-3">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3.5">
          <View
            className="rounded-photo bg-surface-muted"
            style={{ width: size, height: size }}
          />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-surface-muted" />
            <View className="h-2.5 w-2/5 rounded-full bg-surface-muted" />
            <View className="h-5 w-20 rounded-full bg-surface-muted" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
};

export default ThumbnailListSkeleton;
