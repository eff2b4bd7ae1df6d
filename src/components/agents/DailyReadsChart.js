import { clsx } from "clsx";
import { View } from "react-native";

import { formatDate } from "../../utils/dates";
import { formatCount, formatNumber } from "../../utils/text";
import Typography from "../display/Typography";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 130;

const getBarClass = ({ readCount, isPeak }) => {
  if (isPeak) return "bg-accent";
  return readCount > 0 ? "bg-accent-muted" : "bg-stroke";
};

const Bar = ({ day, readCount, maxReadCount, isPeak }) => (
  <View
    accessible
    role="img"
    aria-label={`${formatDate(day)}: ${formatCount(readCount, "read")}`}
    className="flex-1 items-center gap-0.5"
  >
    {isPeak ? (
      <Typography
        variant="caption"
        weight="bold"
        allowFontScaling={false}
        className="w-14 text-center"
      >
        {formatNumber(readCount)}
      </Typography>
    ) : null}
    <View
      className={clsx("w-full rounded-bar", getBarClass({ readCount, isPeak }))}
      style={{
        height: Math.max(
          (readCount / maxReadCount) * MAX_BAR_HEIGHT,
          MIN_BAR_HEIGHT,
        ),
      }}
    />
  </View>
);

/** One bar for each entry of `dailyReads`, oldest first. The latest highest bar has a label. */
const DailyReadsChart = ({ dailyReads }) => {
  const readCounts = dailyReads.map(({ readCount }) => readCount);
  const maxReadCount = Math.max(...readCounts, 1);
  const peakIndex = readCounts.lastIndexOf(maxReadCount);

  return (
    <View className="gap-1.5">
      <View className="min-h-12 flex-row items-end gap-1.5">
        {dailyReads.map((entry, index) => (
          <Bar
            key={entry.day}
            {...entry}
            maxReadCount={maxReadCount}
            isPeak={index === peakIndex}
          />
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        <Typography variant="caption" tone="secondary">
          {formatDate(dailyReads[0].day)}
        </Typography>
        <Typography variant="caption" tone="secondary">
          Today
        </Typography>
      </View>
    </View>
  );
};

export default DailyReadsChart;
