import { useState } from "react";
import { View } from "react-native";

import ListRow from "../../components/controls/ListRow";
import Icon from "../../components/display/Icon";
import Typography from "../../components/display/Typography";
import SearchField from "../../components/forms/SearchField";
import Sheet from "../../components/layout/Sheet";
import { REGION_NAMES } from "../../constants/regions";

const findRegions = (searchText) => {
  const query = searchText.trim().toUpperCase();
  return Object.entries(REGION_NAMES).filter(
    ([code, name]) => code === query || name.toUpperCase().includes(query),
  );
};

const RegionPickerModal = ({ value, onSelect, onClose }) => {
  const [searchText, setSearchText] = useState("");
  const regions = findRegions(searchText);
  return (
    <Sheet title="Where are you licensed?" onClose={onClose}>
      <SearchField
        placeholder="Search states"
        value={searchText}
        onChangeText={setSearchText}
      />
      <View className="min-h-40">
        {regions.map(([code, name]) => (
          <ListRow
            key={code}
            title={name}
            trailing={
              code === value ? <Icon name="check" tone="accent" /> : null
            }
            hasChevron={false}
            hasDivider
            onPress={() => onSelect(code)}
          />
        ))}
        {regions.length === 0 ? (
          <Typography tone="secondary" className="py-6 text-center">
            No state matches. Check the spelling.
          </Typography>
        ) : null}
      </View>
    </Sheet>
  );
};

export default RegionPickerModal;
