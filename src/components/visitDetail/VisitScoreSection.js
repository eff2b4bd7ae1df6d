import Notice from "../display/Notice";
import Section from "../layout/Section";
import ScoreSummary from "../scores/ScoreSummary";

const VisitScoreSection = ({
  visit: { scores, computedScore, overallOverride },
  onScorePress,
}) => {
  if (computedScore === null) {
    return (
      <Section title="Scores" detail="Unscored">
        <Notice
          icon="bar-chart"
          title="Score this home"
          message="Five taps, while it's fresh"
          onPress={onScorePress}
        />
      </Section>
    );
  }
  return (
    <Section
      title="Scores"
      detail={overallOverride === null ? null : "Overall set by you"}
    >
      <ScoreSummary scores={scores} overallScore={computedScore} />
    </Section>
  );
};

export default VisitScoreSection;
