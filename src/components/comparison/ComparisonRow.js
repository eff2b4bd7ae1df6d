import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import Typography from "../display/Typography";
import ScoreMeter from "../scores/ScoreMeter";

const ComparisonCell = ({ cell: { value, text, isBest }, name, hasMeter }) => (
  <View
    accessible
    role="group"
    aria-label={`${name}: ${text}${isBest ? ", best" : ""}`}
    className="min-h-6 flex-1 flex-row items-center gap-2"
  >
    {value === null ? (
      <Typography variant="small" tone="secondary" className="shrink">
        {text}
      </Typography>
    ) : (
      <Typography
        tone={isBest ? "accent" : "default"}
        weight={isBest ? "bold" : "regular"}
        // A larger price would wrap inside the number.
        maxFontSizeMultiplier={1.2}
        className="shrink tracking-tight"
      >
        {text}
      </Typography>
    )}
    {hasMeter && value !== null ? (
      <ScoreMeter score={value} isHighlighted={isBest} />
    ) : null}
  </View>
);

/** One row of `buildComparisonRows`, whose cells are in the order of `visits`. */
const ComparisonRow = ({ row: { label, cells, hasMeter }, visits }) => (
  <View className="gap-0.5 border-b border-surface-muted py-2">
    <Typography variant="caption" tone="secondary" aria-hidden>
      {label}
    </Typography>
    <View className="flex-row gap-2">
      {visits.map((visit, index) => (
        <ComparisonCell
          key={visit.id}
          name={`${label}, ${formatStreetLine(visit.property)}`}
          cell={cells[index]}
          hasMeter={hasMeter}
        />
      ))}
    </View>
  </View>
);

export default ComparisonRow;
