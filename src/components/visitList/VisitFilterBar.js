import { View } from "react-native";

import { useBackButton } from "../../hooks/useBackButton";
import Chip from "../controls/Chip";
import ChipRow from "../controls/ChipRow";
import SearchField from "../forms/SearchField";
import VisitStatusChips from "../visits/VisitStatusChips";

const VisitFilterBar = ({ filter, onChange, onClose }) => {
  useBackButton(onClose);

  return (
    <View className="gap-2 pt-1">
      <SearchField
        placeholder="Search addresses and notes"
        value={filter.searchText}
        className="mx-gutter"
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <ChipRow>
        <Chip
          label="All"
          isSelected={filter.status === null}
          onPress={() => onChange({ status: null })}
        />
        <VisitStatusChips
          status={filter.status}
          onChange={(status) => onChange({ status })}
        />
      </ChipRow>
    </View>
  );
};

export default VisitFilterBar;
