import { isSameDay } from "date-fns/isSameDay";
import { View } from "react-native";

import { formatLocality, formatStreetLine } from "../../utils/addresses";
import { formatCount } from "../../utils/text";
import Badge from "../display/Badge";
import Typography from "../display/Typography";
import Section from "../layout/Section";
import ConcernThread from "../reviews/ConcernThread";
import ReviewItem from "../reviews/ReviewItem";

import CategoryComparison from "./CategoryComparison";
import ReportFigures from "./ReportFigures";
import ScoreHistoryChart from "./ScoreHistoryChart";

const hasSeveralDates = (points) =>
  !isSameDay(points[0].createdAt, points.at(-1).createdAt);

const PositiveSummary = ({ text, reviewCount }) => (
  <ReviewItem
    kind="positive"
    text={text}
    trailing={
      reviewCount > 1 ? (
        <Badge
          label={formatCount(reviewCount, "review")}
          tone="accent"
          className="self-start"
        />
      ) : null
    }
  />
);

const ConcernList = ({ concerns }) =>
  concerns.length > 0 ? (
    <View className="gap-4">
      {concerns.map((concern) => (
        <ConcernThread key={concern.id} concern={concern} />
      ))}
    </View>
  ) : (
    <Typography tone="secondary">No reviewer has raised a concern.</Typography>
  );

const SellerReportContent = ({ report }) => (
  <>
    <View className="gap-4">
      <View>
        <Typography role="heading" variant="title">
          {formatStreetLine(report.property)}
        </Typography>
        <Typography variant="small" tone="secondary">
          {formatLocality(report.property)}
        </Typography>
      </View>
      <ReportFigures report={report} />
    </View>
    <Section title="How it compares">
      <CategoryComparison
        categories={report.categories}
        hasNearbyProperties={report.nearbyPropertyCount > 0}
      />
    </Section>
    {hasSeveralDates(report.scoreHistory) ? (
      <Section title="Score over time">
        <ScoreHistoryChart points={report.scoreHistory} />
      </Section>
    ) : null}
    <Section title="What reviewers admired">
      {report.positives.map((positive) => (
        <PositiveSummary key={positive.text} {...positive} />
      ))}
      {report.positives.length === 0 ? (
        <Typography tone="secondary">
          No reviewer has listed a positive yet.
        </Typography>
      ) : null}
    </Section>
    <Section title="Concerns and answers">
      <ConcernList concerns={report.concerns} />
    </Section>
  </>
);

export default SellerReportContent;
