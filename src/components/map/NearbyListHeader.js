import { View } from "react-native";

import Chip from "../controls/Chip";
import Notice from "../display/Notice";
import Typography from "../display/Typography";

const ORDER_OPTIONS = {
  distance: {
    title: "Nearest first",
    nextOrder: "score",
    icon: "bar-chart",
    label: "Sort by score",
  },
  score: {
    title: "Best within a mile",
    nextOrder: "distance",
    icon: "navigation",
    label: "Sort by distance",
  },
};

const NearbyListHeader = ({
  order,
  hasMapFailed,
  isIncomplete,
  isAreaEmpty,
  onOrderChange,
  onRetry,
  onAddPress,
}) => {
  const { title, nextOrder, icon, label } = ORDER_OPTIONS[order];
  return (
    <View className="gap-2">
      {hasMapFailed ? (
        <Notice
          icon="map"
          tone="muted"
          title="The map didn't load"
          message="You can still search, and use this list."
        />
      ) : null}
      {isAreaEmpty ? (
        <Notice
          icon="plus"
          title="No homes near here yet"
          message="Add the first one."
          onPress={onAddPress}
        />
      ) : null}
      {isIncomplete ? (
        <Notice
          icon="refresh-cw"
          tone="muted"
          title="Reviewed homes didn't load"
          message="Tap to try again."
          onPress={onRetry}
        />
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography role="heading" variant="heading" className="grow basis-24">
          {title}
        </Typography>
        <Chip
          icon={icon}
          label={label}
          onPress={() => onOrderChange(nextOrder)}
        />
      </View>
    </View>
  );
};

export default NearbyListHeader;
