import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";

import { isRefusal } from "../../services/sync/syncErrors";
import { formatLocality, normalizeUnit } from "../../utils/addresses";
import { addressSchema } from "../../utils/map/addressSchema";
import { computeDistanceMeters } from "../../utils/map/geometry";
import { getPropertyKey } from "../../utils/map/propertyIdentity";
import { useServices } from "../useServices";
import { useUser } from "../useUser";
import { useValidatedForm } from "../useValidatedForm";

import { useDuplicateEntries } from "./useDuplicateEntries";
import { useAddressSearch, useReverseGeocoding } from "./useGeocoding";

// Sync fills these in when it creates the property of a visit.
const UNSYNCED_PROPERTY_FIELDS = {
  id: null,
  city: "",
  region: "",
  postcode: "",
  placeRef: null,
  reviewCount: 0,
  avgScore: null,
};

const isAddressResult = ({ resultType }) => resultType === "address";

/**
 * The form for an address at `initialLocation`, a point with an optional `address` and `unit`.
 * `onSelect` receives the property, with a null `id` if the server fails or does not respond
 * within `timeoutMs`.
 */
export const useAddressForm = ({ initialLocation, timeoutMs, onSelect }) => {
  const { api } = useServices();
  const { isAnonymous } = useUser();
  const [location, setLocation] = useState(initialLocation);

  const saveProperty = async (values) => {
    const input = { ...values, lat: location.lat, lng: location.lng };
    // An unsynced property exists only in a visit, which a guest cannot record.
    if (isAnonymous) return api.createProperty(input);
    try {
      return await api.createProperty(input, timeoutMs);
    } catch (error) {
      if (isRefusal(error)) throw error;
      return { ...UNSYNCED_PROPERTY_FIELDS, ...input };
    }
  };

  const { control, setValue, getFieldState, submit, isSubmitting } =
    useValidatedForm({
      schema: addressSchema,
      defaultValues: {
        address: initialLocation.address ?? "",
        unit: initialLocation.unit ?? "",
      },
      onSubmit: async (values) => onSelect(await saveProperty(values)),
    });
  const { address, unit } = useWatch({ control });
  const values = { address, unit: normalizeUnit(unit) };

  const { data: nearbyResults = [], isPending: isLookingUp } =
    useReverseGeocoding(location);

  // The index can position the address up to 50 m from the point that the user chose.
  const indexedPoints = nearbyResults.filter(
    (result) =>
      result.address === address && computeDistanceMeters(result, location) > 0,
  );
  const duplicates = useDuplicateEntries([location, ...indexedPoints]).filter(
    ({ key }) => key !== getPropertyKey(initialLocation),
  );

  // Offline, a visit to another unit of the building is the only source of its address.
  const proposedAddress =
    location.address ||
    nearbyResults[0]?.address ||
    duplicates[0]?.property.address;
  const typedAddress = address === proposedAddress ? "" : address;
  const search = useAddressSearch(typedAddress, location);

  useEffect(() => {
    if (proposedAddress && !getFieldState("address").isDirty)
      setValue("address", proposedAddress);
  }, [proposedAddress, getFieldState, setValue]);

  return {
    control,
    values,
    location,
    locality: formatLocality(nearbyResults[0] ?? location),
    duplicates,
    suggestions: (typedAddress ? search.results : nearbyResults)
      .filter(isAddressResult)
      .filter((result) => typedAddress || result.address !== address),
    isLookingUp,
    isSubmitting,
    submit,
    applySuggestion: (result) => {
      setLocation(result);
      setValue("address", result.address, { shouldValidate: true });
      if (result.unit) setValue("unit", result.unit);
    },
  };
};
