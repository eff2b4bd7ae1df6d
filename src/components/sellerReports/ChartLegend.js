import { View } from "react-native";

import Typography from "../display/Typography";

/** `entries` is a list of `{ label, color }`. */
const ChartLegend = ({ entries }) => (
  <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
    {entries.map(({ label, color }) => (
      <View key={label} className="flex-row items-center gap-1.5">
        <View
          className="h-2.5 w-2.5 rounded-full"
          style={{ backgroundColor: color }}
        />
        <Typography variant="caption" tone="secondary">
          {label}
        </Typography>
      </View>
    ))}
  </View>
);

export default ChartLegend;
