import { View } from "react-native";

import { ZOOM_LEVELS } from "../../constants/map";
import { useOpenAddress } from "../../hooks/map/useOpenAddress";
import { useAddressSearch } from "../../hooks/properties/useGeocoding";
import { useOpenEntry } from "../../hooks/properties/useOpenEntry";
import { useBackButton } from "../../hooks/useBackButton";
import { useVisits } from "../../hooks/visits/useVisits";
import {
  extractHouseNumber,
  formatLocality,
  formatStreetLine,
  isSameAddress,
  matchesAddress,
} from "../../utils/addresses";
import { mergeEntries } from "../../utils/propertyEntries";
import { joinDetails } from "../../utils/text";
import EmptyState from "../feedback/EmptyState";
import ScrollContent from "../layout/ScrollContent";

import GeoResultRow from "./GeoResultRow";
import IconRow from "./IconRow";
import SearchStatus from "./SearchStatus";

const MAX_OWN_ENTRY_COUNT = 5;

const isResultOf = (entry, result) =>
  isSameAddress(entry.property, result) &&
  entry.property.postcode === result.postcode;

/** The user's own properties and the index's results for `searchText`. */
const SearchPanel = ({ searchText, camera, propertyCreation, onClose }) => {
  const text = searchText.trim();
  const search = useAddressSearch(text, camera.viewport);
  const openEntry = useOpenEntry();
  const openAddress = useOpenAddress(propertyCreation.openForm);
  const visits = useVisits().filter(({ property }) =>
    matchesAddress(property, text),
  );
  useBackButton(onClose);

  const ownEntries = mergeEntries({ visits }).slice(0, MAX_OWN_ENTRY_COUNT);
  const results = search.results.filter(
    (result) => !ownEntries.some((entry) => isResultOf(entry, result)),
  );
  const hasRows = ownEntries.length + results.length > 0;
  const houseNumber = extractHouseNumber(text);

  const closeAt = (point, zoom) => {
    camera.moveToSearchResult(point, zoom);
    onClose();
  };

  const handleEntryPress = (entry) => {
    closeAt(entry.property, ZOOM_LEVELS.address);
    openEntry(entry);
  };

  const handleResultPress = (result) => {
    const { resultType, address } = result;
    if (resultType === "address") {
      openAddress.mutate(result, {
        onSuccess: () => closeAt(result, ZOOM_LEVELS.address),
      });
      return;
    }
    closeAt(result, ZOOM_LEVELS[resultType]);
    if (resultType === "street" && houseNumber)
      propertyCreation.startPlacing(`${houseNumber} ${address}`);
  };

  const handleAddPress = () => {
    const area = results.find(({ resultType }) => resultType !== "address");
    if (area) closeAt(area, ZOOM_LEVELS[area.resultType]);
    else onClose();
    propertyCreation.startPlacing(text);
  };

  return (
    <ScrollContent className="px-gutter" keyboardDismissMode="on-drag">
      <View role="group" aria-label="Search results">
        {ownEntries.map((entry) => (
          <IconRow
            key={entry.key}
            icon="home"
            tone="accent"
            title={formatStreetLine(entry.property)}
            subtitle={joinDetails("My homes", formatLocality(entry.property))}
            onPress={() => handleEntryPress(entry)}
          />
        ))}
        {results.map((result, index) => (
          <GeoResultRow
            key={index}
            result={result}
            isLoading={
              openAddress.isPending ? openAddress.variables === result : false
            }
            onPress={handleResultPress}
          />
        ))}
      </View>
      {text ? <SearchStatus search={search} hasRows={hasRows} /> : null}
      {houseNumber ? (
        <IconRow
          icon="plus"
          tone="accent"
          title={`Add “${text}”`}
          subtitle="Not listed? Put it on the map yourself"
          onPress={handleAddPress}
        />
      ) : null}
      {text || hasRows ? null : (
        <EmptyState
          icon="search"
          secondaryIcon="map"
          title="Find any home"
          message="Type an address, or paste one from a listing."
        />
      )}
    </ScrollContent>
  );
};

export default SearchPanel;
