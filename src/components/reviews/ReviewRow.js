import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatElapsedTime } from "../../utils/dates";
import Touchable from "../controls/Touchable";
import Badge from "../display/Badge";
import Typography from "../display/Typography";
import PublicScoreBadge from "../scores/PublicScoreBadge";

import AuthorByline from "./AuthorByline";
import ReviewItem from "./ReviewItem";

/** A review in the list of its property, with its first positive and first concern. */
const ReviewRow = ({ review }) => {
  const navigation = useNavigation();
  const [positive] = review.positives;
  const [concern] = review.concerns;

  return (
    <Touchable
      className="gap-1 border-b border-surface-muted py-4"
      onPress={() =>
        navigation.navigate("ReviewDetail", { reviewId: review.id })
      }
    >
      <View className="flex-row items-center justify-between gap-3">
        <AuthorByline
          author={review.author}
          detail={formatElapsedTime(review.createdAt)}
        />
        <PublicScoreBadge score={review.computedScore} />
      </View>
      <Typography
        variant="small"
        tone="body"
        numberOfLines={3}
        className="mb-0.5 mt-2"
      >
        {review.body}
      </Typography>
      {positive ? (
        <ReviewItem kind="positive" text={positive} isCompact />
      ) : null}
      {concern ? (
        <ReviewItem
          kind="concern"
          text={concern.text}
          isCompact
          trailing={
            concern.answer ? <Badge label="Answered" tone="accent" /> : null
          }
        />
      ) : null}
    </Touchable>
  );
};

export default ReviewRow;
