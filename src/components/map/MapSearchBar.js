import { View } from "react-native";

import Button from "../controls/Button";
import IconButton from "../controls/IconButton";
import SearchField from "../forms/SearchField";

/** `searchText` is null while no search is open. */
const MapSearchBar = ({
  ref,
  searchText,
  isListShown,
  onSearchTextChange,
  onSearchClose,
  onListToggle,
}) => (
  <View className="flex-row items-center gap-2.5 px-4 pb-1.5 pt-2.5">
    <SearchField
      ref={ref}
      placeholder="Address, city or ZIP"
      value={searchText ?? ""}
      autoCapitalize="words"
      autoComplete="off"
      className="flex-1"
      onFocus={() => onSearchTextChange(searchText ?? "")}
      onChangeText={onSearchTextChange}
    />
    {searchText === null ? (
      <IconButton
        icon={isListShown ? "map" : "list"}
        label={isListShown ? "Show map" : "Show list"}
        isFloating
        onPress={onListToggle}
      />
    ) : (
      <Button
        label="Cancel"
        variant="text"
        isCompact
        className="-mx-2.5"
        onPress={onSearchClose}
      />
    )}
  </View>
);

export default MapSearchBar;
