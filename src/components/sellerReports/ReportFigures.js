import { clsx } from "clsx";
import { View } from "react-native";

import { formatScore } from "../../utils/scores";
import { formatCount, formatNumber } from "../../utils/text";
import Typography from "../display/Typography";

const Figure = ({ label, value, detail, isPrimary = false }) => {
  const detailTone = isPrimary ? "inverse" : "muted";
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${detail}`}
      className={clsx(
        "grow basis-32 rounded-card px-4 py-3.5",
        isPrimary ? "bg-accent-strong" : "bg-surface-subtle",
      )}
    >
      <Typography variant="caption" weight="semibold" tone={detailTone}>
        {label}
      </Typography>
      <Typography variant="title" tone={isPrimary ? "inverse" : "default"}>
        {value}
      </Typography>
      <Typography variant="caption" tone={detailTone}>
        {detail}
      </Typography>
    </View>
  );
};

const ReportFigures = ({ report }) => (
  <View className="flex-row flex-wrap gap-2.5">
    <Figure
      isPrimary
      label="Average score"
      value={formatScore(report.overall.score)}
      detail={`from ${formatCount(report.property.reviewCount, "review")}`}
    />
    {report.nearbyPropertyCount > 0 && report.publicRank ? (
      <>
        <Figure
          label="Nearby average"
          value={formatScore(report.overall.nearbyScore)}
          detail={`of ${formatCount(report.nearbyPropertyCount, "other home")}`}
        />
        <Figure
          label="Rank nearby"
          value={`#${formatNumber(report.publicRank.rank)}`}
          detail={`of ${formatNumber(report.publicRank.propertyCount)} reviewed`}
        />
      </>
    ) : null}
    <Figure
      label="Concerns"
      value={formatNumber(report.concerns.length)}
      detail={
        report.concerns.length > 0
          ? `${formatNumber(report.answeredConcernCount)} answered`
          : "none raised"
      }
    />
  </View>
);

export default ReportFigures;
