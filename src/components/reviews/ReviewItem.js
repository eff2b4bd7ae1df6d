import { clsx } from "clsx";
import { View } from "react-native";

import { COLORS } from "../../constants/theme";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const ICONS = {
  positive: { name: "plus-circle", color: COLORS.accent.DEFAULT },
  concern: { name: "alert-circle", color: COLORS.rating.strong },
};

/** One line of a review's lists. `kind` is "positive" or "concern". */
const ReviewItem = ({ kind, text, weight, isCompact = false, trailing }) => (
  <View className={clsx("flex-row gap-2", isCompact && "items-center")}>
    <View className="h-6 justify-center">
      <Icon {...ICONS[kind]} size={16} />
    </View>
    <Typography
      variant={isCompact ? "small" : "body"}
      weight={weight}
      numberOfLines={isCompact ? 1 : undefined}
      className="shrink"
    >
      {text}
    </Typography>
    {trailing}
  </View>
);

export default ReviewItem;
