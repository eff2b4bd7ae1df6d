import { useState } from "react";
import { useWatch } from "react-hook-form";

import Touchable from "../../components/controls/Touchable";
import Typography from "../../components/display/Typography";
import AnimatedScore from "../../components/scores/AnimatedScore";
import OverallScoreModal from "../../modals/visits/OverallScoreModal";
import { computeScore, formatScore } from "../../utils/scores";

/** The live computed score. Pressing it lets the buyer override it. */
const OverallScoreButton = ({ form }) => {
  const [scores, overallOverride] = useWatch({
    control: form.control,
    name: ["scores", "overallOverride"],
  });
  const [isModalOpen, setIsModalOpen] = useState(false);
  const score = computeScore(scores, overallOverride);

  return (
    <>
      <Touchable
        className="min-h-button grow basis-28 justify-center"
        onPress={() => setIsModalOpen(true)}
      >
        <AnimatedScore
          score={score}
          aria-live="polite"
          variant={score === null ? "heading" : "title"}
          tone={score === null ? "muted" : "default"}
        >
          {formatScore(score)}
        </AnimatedScore>
        <Typography variant="caption" weight="semibold" tone="accent">
          {overallOverride === null
            ? "Set my own overall"
            : "Change my overall"}
        </Typography>
      </Touchable>
      {isModalOpen ? (
        <OverallScoreModal
          overallOverride={overallOverride}
          onChange={(value) => form.setValue("overallOverride", value)}
          onClose={() => setIsModalOpen(false)}
        />
      ) : null}
    </>
  );
};

export default OverallScoreButton;
