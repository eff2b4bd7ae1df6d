import { View } from "react-native";

import { useSearchActions } from "../../hooks/map/useSearchActions";
import { useAddressSearch } from "../../hooks/properties/useGeocoding";
import { useBackButton } from "../../hooks/useBackButton";
import { useVisits } from "../../hooks/visits/useVisits";
import {
  extractHouseNumber,
  formatStreetLine,
  isSameAddress,
  matchesAddress,
} from "../../utils/addresses";
import { mergeEntries } from "../../utils/map/propertyEntries";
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
const SearchPanel = ({
  searchText,
  camera,
  propertyCreation,
  onPropertyOpen,
  onClose,
}) => {
  const text = searchText.trim();
  const search = useAddressSearch(text, camera.viewport);
  const actions = useSearchActions({
    searchText: text,
    camera,
    propertyCreation,
    onPropertyOpen,
    onClose,
  });
  const visits = useVisits().filter(({ property }) =>
    matchesAddress(property, text),
  );
  useBackButton(onClose);

  const ownEntries = mergeEntries({ visits }).slice(0, MAX_OWN_ENTRY_COUNT);
  const results = search.results.filter(
    (result) => !ownEntries.some((entry) => isResultOf(entry, result)),
  );
  const hasRows = ownEntries.length + results.length > 0;
  const isListed =
    visits.length > 0 || results.some((result) => matchesAddress(result, text));
  const area = results.find(({ address }) => address === "");

  return (
    <ScrollContent className="px-gutter" keyboardDismissMode="on-drag">
      <View role="group" aria-label="Search results">
        {ownEntries.map((entry) => (
          <IconRow
            key={entry.key}
            icon="home"
            tone="accent"
            title={formatStreetLine(entry.property)}
            subtitle={joinDetails("My homes", entry.property.city)}
            onPress={() => actions.selectEntry(entry)}
          />
        ))}
        {results.map((result, index) => (
          <GeoResultRow
            key={index}
            result={result}
            isLoading={actions.pendingResult === result}
            onPress={actions.selectResult}
          />
        ))}
      </View>
      {text ? <SearchStatus search={search} hasRows={hasRows} /> : null}
      {extractHouseNumber(text) && !isListed ? (
        <IconRow
          icon="plus"
          tone="accent"
          title={`Add “${text}”`}
          subtitle="Not listed? Put it on the map"
          onPress={() => actions.addTypedAddress(area)}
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
