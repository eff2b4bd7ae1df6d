import { clsx } from "clsx";
import { View } from "react-native";

import { SCORE_VALUES } from "../../constants/scores";

/** Five segments, of which `score` are filled. */
const ScoreMeter = ({ score, isHighlighted }) => {
  const fillClassName = isHighlighted ? "bg-accent" : "bg-surface-inverse";
  return (
    <View aria-hidden className="max-w-28 flex-1 flex-row gap-0.5 pr-2">
      {SCORE_VALUES.map((value) => (
        <View
          key={value}
          className={clsx(
            "h-1.5 flex-1 rounded-full",
            value <= score ? fillClassName : "bg-stroke",
          )}
        />
      ))}
    </View>
  );
};

export default ScoreMeter;
