import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

export const useAgentDirectory = (filters) => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.agents, "directory", filters],
    fetchPage: (page) => api.listAgents({ ...filters, ...page }),
    placeholderData: keepPreviousData,
  });
};

export const useSuggestedAgents = () => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.agents, "suggestions"],
    queryFn: api.listSuggestedAgents,
    select: (suggestions) => suggestions.results,
  });
};

export const useAgent = (agentId) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.agents, "profile", agentId],
    queryFn: ({ signal }) => api.getAgent({ agentId, signal }),
  });
};

export const useAgentReviews = (agentId) => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.reviews, "agent", agentId],
    fetchPage: (page) => api.listAgentReviews({ agentId, ...page }),
  });
};

export const useFeedReviews = () => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.feed, "reviews"],
    fetchPage: api.listFeedReviews,
  });
};

export const useAgentStats = () => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.agents, "stats"],
    queryFn: api.getAgentStats,
  });
};

export const useReviewStats = () => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.agents, "reviewStats"],
    fetchPage: api.listReviewStats,
  });
};
