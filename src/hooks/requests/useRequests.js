import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";
import { useUser } from "../useUser";

const ZERO_COUNTS = { unreadReplyCount: 0, openReceivedCount: 0 };

// Part of the inbox's query keys, so that they refetch when staff verify the agent.
const useIsVerified = () => Boolean(useUser().agentProfile?.verified);

/** Returns the counts behind the tab badges. They are zero for a guest and until they load. */
export const useRequestCounts = () => {
  const { api } = useServices();
  const { data = ZERO_COUNTS } = useQuery({
    queryKey: [QUERY_SCOPES.requests, "counts", useIsVerified()],
    queryFn: api.getRequestCounts,
    enabled: !useUser().isAnonymous,
    // A response of zeros then causes no second render of the tab navigator.
    placeholderData: ZERO_COUNTS,
  });
  return data;
};

export const useRequestOptions = (propertyId) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.requests, "options", propertyId],
    queryFn: ({ signal }) => api.getRequestOptions({ propertyId, signal }),
    // A cached result would briefly report a request that has since been withdrawn.
    gcTime: 0,
  });
};

export const useAvailableAgents = (filters) => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.agents, "available", filters],
    fetchPage: (page) => api.listAvailableAgents({ ...filters, ...page }),
    placeholderData: keepPreviousData,
  });
};

export const useSentRequests = () => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.requests, "sent"],
    fetchPage: api.listSentRequests,
  });
};

export const useSentRequest = (requestId) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.requests, "thread", requestId],
    queryFn: ({ signal }) => api.getSentRequest({ requestId, signal }),
  });
};

export const useReceivedRequests = (status) => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.requests, "received", status, useIsVerified()],
    fetchPage: (page) => api.listReceivedRequests({ status, ...page }),
  });
};
