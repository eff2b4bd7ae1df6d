import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useApiMutation } from "../useApiMutation";
import { usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

/** The user's live links, newest first. `filters` may hold a `targetType` and a `targetId`. */
export const useShareLinks = (filters = {}) => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.shares, filters],
    fetchPage: (page) => api.listShareLinks({ ...filters, ...page }),
  });
};

/** Requests a link, which the server reuses if it can, and passes its URL to `deliverUrl`. */
export const useDeliverShareLink = (deliverUrl) => {
  const { api } = useServices();
  return useApiMutation({
    mutationFn: async (linkRequest) => {
      const link = await api.createShareLink(linkRequest);
      await deliverUrl(link.url);
    },
    invalidatedScopes: [QUERY_SCOPES.shares],
  });
};

export const useRevokeShareLink = () => {
  const { api } = useServices();
  return useApiMutation({
    mutationFn: api.revokeShareLink,
    invalidatedScopes: [QUERY_SCOPES.shares],
  });
};
