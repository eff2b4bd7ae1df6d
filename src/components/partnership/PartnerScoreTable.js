import { clsx } from "clsx";
import { View } from "react-native";

import { SCORE_CATEGORIES } from "../../constants/scores";
import { formatScore } from "../../utils/scores";
import { findDisagreements } from "../../utils/visits/combinedRanking";
import Typography from "../display/Typography";
import ScoreMeter from "../scores/ScoreMeter";

const OverallScore = ({ name, visit }) => (
  <View className="flex-1">
    <Typography variant="small" tone="secondary" numberOfLines={1}>
      {name}
    </Typography>
    <Typography variant="title">
      {visit?.computedScore ? formatScore(visit.computedScore) : "–"}
    </Typography>
  </View>
);

const CategoryScore = ({ label, score = null, isOwn }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${score ?? "not scored"}`}
    className="flex-1 flex-row items-center gap-2"
  >
    <Typography weight="semibold">{score ?? "–"}</Typography>
    {score === null ? null : <ScoreMeter score={score} isHighlighted={isOwn} />}
  </View>
);

/** Both buyers' scores for one property. `visit` is undefined if the user has not visited it. */
const PartnerScoreTable = ({ visit, partnerVisit, partnerName }) => {
  const disagreementKeys = findDisagreements(visit, partnerVisit).map(
    ({ key }) => key,
  );
  return (
    <View className="gap-0.5">
      <View className="flex-row gap-2">
        <View className="flex-1" />
        <OverallScore name="You" visit={visit} />
        <OverallScore name={partnerName} visit={partnerVisit} />
      </View>
      {SCORE_CATEGORIES.map(({ key, label }) => (
        <View
          key={key}
          className={clsx(
            "-mx-2 flex-row items-center gap-2 rounded-input px-2 py-1.5",
            disagreementKeys.includes(key) && "bg-rating-subtle",
          )}
        >
          <Typography
            weight="medium"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="flex-1"
            aria-hidden
          >
            {label}
          </Typography>
          <CategoryScore
            isOwn
            label={`${label}, you`}
            score={visit?.scores[key]}
          />
          <CategoryScore
            label={`${label}, ${partnerName}`}
            score={partnerVisit.scores[key]}
          />
        </View>
      ))}
    </View>
  );
};

export default PartnerScoreTable;
