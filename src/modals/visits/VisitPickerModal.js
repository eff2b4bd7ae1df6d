import { useState } from "react";
import { View } from "react-native";

import Button from "../../components/controls/Button";
import SelectableRow from "../../components/controls/SelectableRow";
import Sheet from "../../components/layout/Sheet";
import VisitThumbnail from "../../components/photos/VisitThumbnail";
import { formatStreetLine } from "../../utils/addresses";
import { summarizeVisit } from "../../utils/sharing";

// A sheet does not virtualize its rows, and a user can have 1,000 visits.
const PAGE_SIZE = 30;

const VisitPickerModal = ({
  visits,
  selectedIds,
  minCount,
  maxCount,
  onChange,
  onClose,
}) => {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const isFull = selectedIds.length >= maxCount;

  const toggleVisit = (visitId) =>
    onChange(
      selectedIds.includes(visitId)
        ? selectedIds.filter((id) => id !== visitId)
        : [...selectedIds, visitId],
    );

  return (
    <Sheet
      title="Choose homes"
      subtitle={`Pick ${minCount} to ${maxCount}. They keep their order from My homes.`}
      onClose={onClose}
    >
      <View className="-my-2">
        {visits.slice(0, rowCount).map((visit) => {
          const isSelected = selectedIds.includes(visit.id);
          const isDisabled = isFull && !isSelected;
          return (
            <SelectableRow
              key={visit.id}
              role="checkbox"
              leading={<VisitThumbnail visit={visit} size={48} />}
              title={formatStreetLine(visit.property)}
              subtitle={summarizeVisit(visit)}
              isSelected={isSelected}
              disabled={isDisabled}
              onPress={() => toggleVisit(visit.id)}
            />
          );
        })}
      </View>
      {visits.length > rowCount ? (
        <Button
          label="Show more homes"
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      ) : null}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
};

export default VisitPickerModal;
