import { View } from "react-native";

import { formatDate } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import Button from "../controls/Button";
import AnswerBubble from "../display/AnswerBubble";
import Typography from "../display/Typography";

import ReviewItem from "./ReviewItem";

const formatByline = ({ answeredBy, answeredAt }) =>
  joinDetails(`${answeredBy}, listing agent`, formatDate(answeredAt));

/** A concern, with the listing agent's answer beneath it. */
const ConcernThread = ({ concern, onAnswer }) => (
  <View role="group" aria-label={concern.text} className="gap-2">
    <ReviewItem kind="concern" text={concern.text} weight="medium" />
    <View className="gap-2 pl-6">
      {concern.answer ? (
        <AnswerBubble
          icon="key"
          byline={formatByline(concern)}
          text={concern.answer}
        />
      ) : (
        <Typography variant="small" tone="secondary" className="-mt-1">
          No answer yet
        </Typography>
      )}
      {concern.canAnswer && onAnswer ? (
        <Button
          label={concern.answer ? "Edit answer" : "Answer"}
          icon={concern.answer ? "edit-2" : "corner-down-right"}
          variant="secondary"
          isCompact
          className="self-start"
          onPress={onAnswer}
        />
      ) : null}
    </View>
  </View>
);

export default ConcernThread;
