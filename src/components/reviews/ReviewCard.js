import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatLocality, formatStreetLine } from "../../utils/addresses";
import { formatElapsedTime } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import Typography from "../display/Typography";
import Card from "../layout/Card";
import PublicScoreBadge from "../scores/PublicScoreBadge";
import ScoreSummary from "../scores/ScoreSummary";

import AuthorByline from "./AuthorByline";
import ReviewBadges from "./ReviewBadges";

/** A review in a list that spans properties. In one author's list, set `hasAuthor` to false. */
const ReviewCard = ({ review, hasAuthor = true }) => {
  const navigation = useNavigation();
  const { city, region } = review.property;
  const elapsedTime = formatElapsedTime(review.createdAt);

  return (
    <Card
      className="mb-4 gap-3"
      onPress={() =>
        navigation.navigate("ReviewDetail", { reviewId: review.id })
      }
    >
      {hasAuthor ? (
        <AuthorByline author={review.author} detail={elapsedTime} />
      ) : null}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Typography variant="heading" numberOfLines={2}>
            {formatStreetLine(review.property)}
          </Typography>
          <Typography variant="caption" tone="secondary">
            {joinDetails(
              formatLocality({ city, region }),
              hasAuthor ? null : elapsedTime,
            )}
          </Typography>
        </View>
        <PublicScoreBadge score={review.computedScore} />
      </View>
      <ScoreSummary scores={review.scores} />
      <Typography variant="small" tone="body" numberOfLines={3}>
        {review.body}
      </Typography>
      <ReviewBadges review={review} />
    </Card>
  );
};

export default ReviewCard;
