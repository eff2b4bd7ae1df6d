import { View } from "react-native";

import { formatNumber, pluralizeNoun } from "../../utils/text";
import Typography from "../display/Typography";
import Card from "../layout/Card";
import Section from "../layout/Section";

import DailyReadsChart from "./DailyReadsChart";

const CountCard = ({ noun, count }) => (
  <Card accessible className="grow basis-32">
    <Typography variant="title" numberOfLines={1} adjustsFontSizeToFit>
      {formatNumber(count)}
    </Typography>
    <Typography variant="small" tone="secondary">
      {pluralizeNoun(count, noun)}
    </Typography>
  </Card>
);

const StatsOverview = ({
  stats: { totalReadCount, followerCount, dailyReads },
}) => {
  const recentReadCount = dailyReads.reduce(
    (sum, { readCount }) => sum + readCount,
    0,
  );
  return (
    <View className="gap-6">
      <View className="flex-row flex-wrap gap-3">
        <CountCard noun="Total read" count={totalReadCount} />
        <CountCard noun="Follower" count={followerCount} />
      </View>
      <Section
        title="Reads per day"
        detail={`${formatNumber(recentReadCount)} in ${dailyReads.length} days`}
      >
        <DailyReadsChart dailyReads={dailyReads} />
      </Section>
    </View>
  );
};

export default StatsOverview;
