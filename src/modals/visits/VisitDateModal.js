import { parseISO } from "date-fns/parseISO";
import { View } from "react-native";

import Button from "../../components/controls/Button";
import Sheet from "../../components/layout/Sheet";
import { useAdapters } from "../../hooks/useServices";
import { formatIsoDate } from "../../utils/dates";

const VisitDateModal = ({ visitedOn, onChange, onClose }) => {
  const { isDialog, Calendar } = useAdapters().datePicker;

  const handleChange = (date) => {
    // A dialog that is still mounted would open again with the new date.
    if (isDialog) onClose();
    onChange(formatIsoDate(date));
  };

  const calendar = (
    <Calendar
      date={parseISO(visitedOn)}
      onChange={handleChange}
      onDismiss={onClose}
    />
  );
  if (isDialog) return calendar;
  return (
    <Sheet title="Visit date" onClose={onClose}>
      <View className="items-center">{calendar}</View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
};

export default VisitDateModal;
