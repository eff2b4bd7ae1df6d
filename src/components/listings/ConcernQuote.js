import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatElapsedTime } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import Touchable from "../controls/Touchable";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const ConcernQuote = ({ concern }) => {
  const navigation = useNavigation();
  return (
    <View className="rounded-card bg-rating-subtle px-4 pb-1 pt-4">
      <Typography variant="caption" weight="semibold" tone="rating">
        {joinDetails(
          `Concern from ${concern.authorName}`,
          formatElapsedTime(concern.createdAt),
        )}
      </Typography>
      <Typography role="heading" variant="heading" className="mt-1">
        {concern.text}
      </Typography>
      <Touchable
        className="min-h-target flex-row items-center gap-1 self-start"
        onPress={() =>
          navigation.navigate("ReviewDetail", { reviewId: concern.reviewId })
        }
      >
        <Typography
          variant="small"
          weight="semibold"
          tone="rating"
          className="shrink"
        >
          Read the full review
        </Typography>
        <Icon name="chevron-right" size={16} tone="rating" />
      </Touchable>
    </View>
  );
};

export default ConcernQuote;
