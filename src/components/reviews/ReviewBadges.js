import { View } from "react-native";

import { formatCount } from "../../utils/text";
import Badge from "../display/Badge";

const ReviewBadges = ({
  review: { status, positives, concerns, readCount },
}) => {
  const answerCount = concerns.filter(({ answer }) => answer).length;
  const badges = [
    status === "hidden" && { label: "Hidden", icon: "eye-off", tone: "danger" },
    positives.length > 0 && {
      label: formatCount(positives.length, "positive"),
      tone: "accent",
    },
    concerns.length > 0 && {
      label: formatCount(concerns.length, "concern"),
      tone: "rating",
    },
    answerCount > 0 && { label: `${answerCount} answered` },
    readCount !== null && {
      label: formatCount(readCount, "read"),
      icon: "eye",
    },
  ].filter(Boolean);

  if (badges.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
};

export default ReviewBadges;
