import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import { formatElapsedTime } from "../../utils/dates";
import { joinDetails, preventWrapping } from "../../utils/text";
import Button from "../controls/Button";
import Typography from "../display/Typography";
import Card from "../layout/Card";
import ReviewItem from "../reviews/ReviewItem";

const UnansweredConcernCard = ({ concern }) => {
  const navigation = useNavigation();
  return (
    <Card className="gap-2">
      <ReviewItem kind="concern" text={concern.text} weight="semibold" />
      <View className="flex-row flex-wrap items-center gap-2 pl-6">
        <View className="grow basis-28">
          <Typography
            variant="small"
            weight="medium"
            tone="body"
            numberOfLines={1}
          >
            {formatStreetLine(concern.property)}
          </Typography>
          <Typography variant="caption" tone="secondary" numberOfLines={2}>
            {joinDetails(
              concern.authorName,
              preventWrapping(formatElapsedTime(concern.createdAt)),
            )}
          </Typography>
        </View>
        <Button
          label="Answer"
          aria-label={`Answer: ${concern.text}`}
          isCompact
          onPress={() => navigation.navigate("ConcernAnswer", { concern })}
        />
      </View>
    </Card>
  );
};

export default UnansweredConcernCard;
