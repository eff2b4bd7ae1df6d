import { View } from "react-native";

import { formatRequestDate, formatTimeLeft } from "../../utils/opinionRequests";
import { joinDetails } from "../../utils/text";
import Button from "../controls/Button";
import AnswerBubble from "../display/AnswerBubble";
import Typography from "../display/Typography";
import Card from "../layout/Card";

import PrivacyNote from "./PrivacyNote";
import RequestCardHeader from "./RequestCardHeader";

const DIRECT_BADGE = { label: "Asked you", tone: "accent" };
const ANY_AGENT_BADGE = { label: "Any agent" };
const PREVIEW_LINE_COUNT = 6;

const ReceivedRequestCard = ({ request, onAnswer, onDecline }) => {
  const isOpen = request.status === "open";
  const formatDetail = isOpen ? formatTimeLeft : formatRequestDate;

  return (
    <Card className="mb-4 gap-3">
      <RequestCardHeader
        property={request.property}
        badge={request.isDirect ? DIRECT_BADGE : ANY_AGENT_BADGE}
        detail={joinDetails(
          request.property.city,
          formatDetail(request.createdOn),
        )}
      >
        <PrivacyNote>Anonymous buyer</PrivacyNote>
      </RequestCardHeader>
      <Typography
        tone="body"
        numberOfLines={isOpen ? PREVIEW_LINE_COUNT : undefined}
      >
        {request.question}
      </Typography>
      {isOpen ? (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Decline"
            variant="secondary"
            isCompact
            className="grow basis-28"
            onPress={onDecline}
          />
          <Button
            label="Answer"
            isCompact
            className="grow basis-28"
            onPress={onAnswer}
          />
        </View>
      ) : (
        <AnswerBubble
          icon="corner-down-right"
          byline="Your answer"
          text={request.answer}
        />
      )}
    </Card>
  );
};

export default ReceivedRequestCard;
