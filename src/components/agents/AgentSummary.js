import { View } from "react-native";

import { REGION_NAMES } from "../../constants/regions";
import { formatNumber, joinDetails, pluralizeNoun } from "../../utils/text";
import Avatar from "../display/Avatar";
import Typography from "../display/Typography";

import VerificationBadge from "./VerificationBadge";

const Fact = ({ label, value }) => (
  <View accessible className="max-w-full grow items-center">
    <Typography weight="bold" className="max-w-full text-center">
      {value}
    </Typography>
    <Typography variant="caption" tone="muted">
      {label}
    </Typography>
  </View>
);

const AgentSummary = ({ agent }) => (
  <View className="items-center gap-3">
    <Avatar name={agent.displayName} isLarge />
    <View className="self-stretch">
      <Typography role="heading" variant="title" className="text-center">
        {agent.displayName}
      </Typography>
      <Typography tone="secondary" className="text-center">
        {joinDetails(agent.brokerage, REGION_NAMES[agent.region])}
      </Typography>
    </View>
    <VerificationBadge isVerified={agent.verified} />
    <View className="mt-2 flex-row flex-wrap gap-3 self-stretch rounded-photo bg-surface-subtle px-2 py-3.5">
      <Fact
        label={pluralizeNoun(agent.followerCount, "Follower")}
        value={formatNumber(agent.followerCount)}
      />
      <Fact
        label={pluralizeNoun(agent.reviewCount, "Review")}
        value={formatNumber(agent.reviewCount)}
      />
      <Fact label="License number" value={agent.licenceNumber} />
    </View>
  </View>
);

export default AgentSummary;
