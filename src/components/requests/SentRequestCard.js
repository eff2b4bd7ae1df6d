import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatDate } from "../../utils/dates";
import { formatTimeLeft, getRecipientName } from "../../utils/opinionRequests";
import Avatar from "../display/Avatar";
import Typography from "../display/Typography";
import Card from "../layout/Card";

import PrivacyNote from "./PrivacyNote";
import RequestCardHeader from "./RequestCardHeader";

const STATUS_BADGES = {
  open: { label: "Open", icon: "clock" },
  answered: { label: "Answered", icon: "check", tone: "accent" },
  declined: { label: "Declined", icon: "x" },
  expired: { label: "Expired", icon: "slash" },
};

const getBadge = ({ status, hasUnreadReply }) => {
  const badge = STATUS_BADGES[status];
  return hasUnreadReply
    ? { label: `New · ${badge.label}`, tone: "inverse" }
    : badge;
};

const AnswerPreview = ({ authorName, answer }) => (
  <View className="flex-row gap-3 rounded-photo bg-surface-subtle p-3">
    <Avatar name={authorName} />
    <View className="flex-1">
      <Typography variant="small" weight="semibold" numberOfLines={1}>
        {authorName}
      </Typography>
      <Typography variant="small" tone="muted" numberOfLines={2}>
        {answer}
      </Typography>
    </View>
  </View>
);

const SentRequestCard = ({ request }) => {
  const navigation = useNavigation();
  const recipientName = getRecipientName(request);
  const formatDetail = request.status === "open" ? formatTimeLeft : formatDate;

  return (
    <Card
      className="mb-4 gap-2.5"
      onPress={() =>
        navigation.navigate("RequestThread", { requestId: request.id })
      }
    >
      <RequestCardHeader
        property={request.property}
        badge={getBadge(request)}
        detail={formatDetail(request.createdAt)}
      >
        <Typography tone="body" numberOfLines={2}>
          {request.question}
        </Typography>
      </RequestCardHeader>
      {request.answer ? (
        <AnswerPreview authorName={recipientName} answer={request.answer} />
      ) : (
        <PrivacyNote>To: {recipientName}</PrivacyNote>
      )}
    </Card>
  );
};

export default SentRequestCard;
