import { useQuery } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useServices } from "../useServices";

export const useSellerReport = (propertyId) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.listings, "sellerReport", propertyId],
    queryFn: ({ signal }) => api.getSellerReport({ propertyId, signal }),
  });
};
