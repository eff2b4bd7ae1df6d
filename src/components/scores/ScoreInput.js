import { clsx } from "clsx";
import { View } from "react-native";

import { SCORE_VALUES } from "../../constants/scores";
import { useAdapters } from "../../hooks/useServices";
import ScalingTouchable from "../controls/ScalingTouchable";
import Typography from "../display/Typography";

const getOptionAppearance = (option, value) => {
  if (option === value) return { className: "bg-accent", tone: "inverse" };
  if (value !== null && option < value)
    return { className: "bg-accent-subtle", tone: "accent" };
  return { className: "bg-surface-muted", tone: "muted" };
};

/** One score from 1 to 5, or null. Tapping the selected score clears it. */
const ScoreInput = ({ label, value, onChange }) => {
  const { haptics } = useAdapters();

  const handlePress = (option) => {
    haptics.playSelection();
    onChange(option === value ? null : option);
  };

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-y-1">
      <Typography weight="medium" className="min-w-20" aria-hidden>
        {label}
      </Typography>
      <View role="radiogroup" aria-label={label} className="flex-row gap-1.5">
        {SCORE_VALUES.map((option) => {
          const { className, tone } = getOptionAppearance(option, value);
          return (
            <ScalingTouchable
              key={option}
              role="radio"
              aria-label={`${label} ${option}`}
              aria-checked={option === value}
              className="rounded-full"
              contentClassName={clsx(
                "h-target w-target items-center justify-center rounded-full",
                className,
              )}
              onPress={() => handlePress(option)}
            >
              <Typography
                weight="semibold"
                tone={tone}
                maxFontSizeMultiplier={1.5}
              >
                {option}
              </Typography>
            </ScalingTouchable>
          );
        })}
      </View>
    </View>
  );
};

export default ScoreInput;
