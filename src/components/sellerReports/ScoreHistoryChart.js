import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";

import { MAX_SCORE, SCORE_VALUES } from "../../constants/scores";
import { COLORS } from "../../constants/theme";
import { formatDate } from "../../utils/dates";
import { formatScore } from "../../utils/scores";
import Typography from "../display/Typography";

import ChartLegend from "./ChartLegend";

// Each whole score has one band, with its gridline and axis label in the middle.
const BAND_HEIGHT = 34;
const DOT_RADIUS = 5;
const AVERAGE_SERIES = {
  label: "Average so far",
  color: COLORS.accent.DEFAULT,
};
const REVIEW_SERIES = { label: "Each review", color: COLORS.rating.DEFAULT };

const getY = (score) => (MAX_SCORE - score + 0.5) * BAND_HEIGHT;

const AxisLabel = ({ children }) => (
  <Typography variant="caption" tone="secondary">
    {children}
  </Typography>
);

const Plot = ({ points, width }) => {
  const getX = ({ timeFraction }) =>
    DOT_RADIUS + timeFraction * (width - 2 * DOT_RADIUS);
  return (
    <Svg width={width} height={SCORE_VALUES.length * BAND_HEIGHT}>
      {SCORE_VALUES.map((score) => (
        <Line
          key={score}
          x2={width}
          y1={getY(score)}
          y2={getY(score)}
          stroke={COLORS.stroke.DEFAULT}
        />
      ))}
      <Polyline
        points={points
          .map((point) => `${getX(point)},${getY(point.runningAverage)}`)
          .join(" ")}
        fill="none"
        stroke={AVERAGE_SERIES.color}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {points.map((point, index) => (
        <Circle
          key={index}
          cx={getX(point)}
          cy={getY(point.reviewScore)}
          r={DOT_RADIUS}
          fill={REVIEW_SERIES.color}
          stroke={COLORS.surface.DEFAULT}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
};

/** `points` holds one entry per review, oldest first, and spans at least two dates. */
const ScoreHistoryChart = ({ points }) => {
  const [plotWidth, setPlotWidth] = useState(0);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);

  return (
    <View className="gap-1">
      <ChartLegend entries={[AVERAGE_SERIES, REVIEW_SERIES]} />
      <View
        accessible
        role="img"
        aria-label={`The average score went from ${formatScore(firstPoint.runningAverage)} to ${formatScore(lastPoint.runningAverage)}`}
        className="flex-row items-start gap-2"
      >
        <View className="flex-col-reverse">
          {SCORE_VALUES.map((score) => (
            <View
              key={score}
              className="justify-center"
              style={{ height: BAND_HEIGHT }}
            >
              <AxisLabel>{score}</AxisLabel>
            </View>
          ))}
        </View>
        <View
          className="flex-1"
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          <Plot points={points} width={plotWidth} />
          <View className="flex-row flex-wrap justify-between">
            <AxisLabel>{formatDate(firstPoint.createdAt)}</AxisLabel>
            <AxisLabel>{formatDate(lastPoint.createdAt)}</AxisLabel>
          </View>
        </View>
      </View>
    </View>
  );
};

export default ScoreHistoryChart;
