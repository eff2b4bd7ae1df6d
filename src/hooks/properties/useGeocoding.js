import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { MAX_ADDRESS_LENGTH } from "../../constants/properties";
import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useServices } from "../useServices";

const SEARCH_DELAY_MS = 150;

const selectResults = ({ results }) => results;

/** Searches as the user types, near `center`. Results stay until their replacements arrive. */
export const useAddressSearch = (typedText, { lat, lng }) => {
  const { api } = useServices();
  const currentText = Array.from(typedText.trim())
    .slice(0, MAX_ADDRESS_LENGTH)
    .join("");
  const [text] = useDebounce(currentText, SEARCH_DELAY_MS);
  const query = useQuery({
    queryKey: [QUERY_SCOPES.geocoding, "search", text, lat, lng],
    queryFn: ({ signal }) =>
      text ? api.searchAddresses({ text, lat, lng }, signal) : { results: [] },
    select: selectResults,
    placeholderData: keepPreviousData,
  });

  return {
    results: query.data ?? [],
    error: query.error,
    isSearching:
      text !== currentText || query.isPending || query.isPlaceholderData,
    retry: () => query.refetch(),
  };
};

export const useReverseGeocoding = ({ lat, lng }) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.geocoding, "reverse", lat, lng],
    queryFn: ({ signal }) => api.reverseGeocode({ lat, lng }, signal),
    select: selectResults,
  });
};
