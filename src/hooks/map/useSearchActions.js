import { ZOOM_LEVELS } from "../../constants/map";
import { extractHouseNumber, isSameAddress } from "../../utils/addresses";
import { useOpenEntry } from "../properties/useOpenEntry";
import { useApiMutation } from "../useApiMutation";
import { useServices } from "../useServices";

// Two different indexed addresses are never one property, however close they are.
const isPossibleDuplicate = (property, result) =>
  property.address === result.address || property.placeRef === null;

/** Resolves to null if the user could mean another property, such as a unit in that building. */
const resolveProperty = async (api, result) => {
  const { results: nearbyProperties } =
    await api.listDuplicateProperties(result);
  const existingProperty = nearbyProperties.find((property) =>
    isSameAddress(property, result),
  );
  if (existingProperty) return existingProperty;
  const isAmbiguous = nearbyProperties.some((property) =>
    isPossibleDuplicate(property, result),
  );
  return isAmbiguous ? null : api.createProperty(result);
};

/** What each row of the results for `searchText` does. Each one ends by calling `onClose`. */
export const useSearchActions = ({
  searchText,
  camera,
  propertyCreation,
  onPropertyOpen,
  onClose,
}) => {
  const { api } = useServices();
  const openEntry = useOpenEntry();
  const resolution = useApiMutation({
    mutationFn: (result) => resolveProperty(api, result),
  });

  const closeSearchAt = (point, zoom) => {
    camera.moveToSearchResult(point, zoom);
    onClose();
  };

  const selectAddress = (result) =>
    resolution.mutate(result, {
      onSuccess: (property) => {
        closeSearchAt(result, ZOOM_LEVELS.address);
        if (property) onPropertyOpen(property);
        else propertyCreation.openForm(result);
      },
    });

  const selectArea = (result) => {
    closeSearchAt(result, ZOOM_LEVELS[result.resultType]);
    const houseNumber = extractHouseNumber(searchText);
    if (result.resultType === "street" && houseNumber) {
      propertyCreation.startPositioning(`${houseNumber} ${result.address}`);
    }
  };

  return {
    pendingResult: resolution.isPending ? resolution.variables : null,
    selectResult: (result) =>
      result.resultType === "address"
        ? selectAddress(result)
        : selectArea(result),
    selectEntry: (entry) => {
      closeSearchAt(entry.property, ZOOM_LEVELS.address);
      openEntry(entry);
    },
    /** `area` is the city or ZIP code that the search found, if any. */
    addTypedAddress: (area) => {
      if (area) closeSearchAt(area, ZOOM_LEVELS[area.resultType]);
      else onClose();
      propertyCreation.startPositioning(searchText);
    },
  };
};
