import { View } from "react-native";

import Sheet from "../../components/layout/Sheet";
import EntryRow from "../../components/properties/EntryRow";
import { useOpenEntry } from "../../hooks/properties/useOpenEntry";
import { sortEntriesByScore } from "../../utils/map/propertyEntries";
import { formatCount } from "../../utils/text";

/** Lists the properties whose pins overlap. */
const EntryListModal = ({ entries, onClose }) => {
  const openEntry = useOpenEntry();

  const handlePress = (entry) => {
    onClose();
    openEntry(entry);
  };

  return (
    <Sheet
      title={`${formatCount(entries.length, "home")} here`}
      onClose={onClose}
    >
      <View>
        {sortEntriesByScore(entries).map((entry) => (
          <EntryRow key={entry.key} entry={entry} onPress={handlePress} />
        ))}
      </View>
    </Sheet>
  );
};

export default EntryListModal;
