import Button from "../../components/controls/Button";
import Sheet from "../../components/layout/Sheet";
import ScoreInput from "../../components/scores/ScoreInput";

const OverallScoreModal = ({ overallOverride, onChange, onClose }) => {
  const handleChange = (value) => {
    onChange(value);
    onClose();
  };

  return (
    <Sheet
      title="Your overall score"
      subtitle="Sometimes a home adds up to more, or less, than its parts. Your own score replaces the average."
      onClose={onClose}
    >
      <ScoreInput
        label="Overall"
        value={overallOverride}
        onChange={handleChange}
      />
      <Button
        label="Use the average"
        variant="secondary"
        onPress={() => handleChange(null)}
      />
    </Sheet>
  );
};

export default OverallScoreModal;
