import { useQuery, useQueryClient } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useServices } from "../useServices";

export const useProperty = (propertyId) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.properties, "detail", propertyId],
    queryFn: ({ signal }) => api.getProperty(propertyId, signal),
  });
};

/** Returns a function that refetches the property, its reviews and its listing. */
export const usePropertyRefresh = (propertyId) => {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey.includes(propertyId),
    });
};
