import { useQuery, useQueryClient } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useServices } from "../useServices";

export const buildPropertyQuery = (api, propertyId) => ({
  queryKey: [QUERY_SCOPES.properties, "detail", propertyId],
  queryFn: ({ signal }) => api.getProperty(propertyId, signal),
});

export const useProperty = (propertyId) =>
  useQuery(buildPropertyQuery(useServices().api, propertyId));

/** Returns a function that refetches the property, its reviews and its listing. */
export const usePropertyRefresh = (propertyId) => {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey.includes(propertyId),
    });
};
