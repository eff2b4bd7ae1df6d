import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import Typography from "../display/Typography";
import Section from "../layout/Section";
import ScoreSummary from "../scores/ScoreSummary";

import ConcernThread from "./ConcernThread";
import HiddenReviewNotice from "./HiddenReviewNotice";
import ReviewAuthorRow from "./ReviewAuthorRow";
import ReviewItem from "./ReviewItem";

const ReviewDetails = ({ review }) => {
  const navigation = useNavigation();

  const handleAnswer = (concern) =>
    navigation.navigate("ConcernAnswer", {
      concern: {
        ...concern,
        reviewId: review.id,
        authorName: review.author.displayName,
        property: review.property,
        createdAt: review.createdAt,
      },
    });

  return (
    <View className="gap-5">
      {review.status === "hidden" ? (
        <HiddenReviewNotice isRemoved={review.isRemoved} />
      ) : null}
      <ReviewAuthorRow review={review} />
      <ScoreSummary
        scores={review.scores}
        overallScore={review.computedScore}
      />
      <Typography tone="body" selectable>
        {review.body}
      </Typography>
      {review.positives.length > 0 ? (
        <Section title="Positives">
          <View className="gap-1.5">
            {review.positives.map((text, index) => (
              <ReviewItem key={index} kind="positive" text={text} />
            ))}
          </View>
        </Section>
      ) : null}
      {review.concerns.length > 0 ? (
        <Section title="Concerns">
          <View className="gap-5">
            {review.concerns.map((concern) => (
              <ConcernThread
                key={concern.id}
                concern={concern}
                onAnswer={() => handleAnswer(concern)}
              />
            ))}
          </View>
        </Section>
      ) : null}
    </View>
  );
};

export default ReviewDetails;
