import {
  Agent,
  AgentStats,
  AgentSuggestions,
  Follows,
  PaginatedAgentList,
  PaginatedReviewList,
  PaginatedReviewStatsList,
} from "../generated/schemas";

export const createAgentsApi = (sendRequest) => ({
  listAgents: ({ searchText, onlyFollowed, cursor, signal }) =>
    sendRequest({
      url: "/agents",
      params: { q: searchText, onlyFollowed, cursor },
      signal,
      schema: PaginatedAgentList,
    }),

  listSuggestedAgents: ({ signal }) =>
    sendRequest({
      url: "/agents/suggestions",
      signal,
      schema: AgentSuggestions,
    }),

  getAgent: ({ agentId, signal }) =>
    sendRequest({ url: `/agents/${agentId}`, signal, schema: Agent }),

  listAgentReviews: ({ agentId, cursor, signal }) =>
    sendRequest({
      url: `/agents/${agentId}/reviews`,
      params: { cursor },
      signal,
      schema: PaginatedReviewList,
    }),

  getFollows: ({ signal }) =>
    sendRequest({ url: "/follows", signal, schema: Follows }),

  followAgent: (agentId) =>
    sendRequest({
      method: "POST",
      url: "/follows",
      data: { agentId },
      schema: Follows,
    }),

  unfollowAgent: (agentId) =>
    sendRequest({ method: "DELETE", url: `/follows/${agentId}` }),

  listFeedReviews: ({ cursor, signal }) =>
    sendRequest({
      url: "/feed",
      params: { cursor },
      signal,
      schema: PaginatedReviewList,
    }),

  getAgentStats: ({ signal }) =>
    sendRequest({ url: "/stats", signal, schema: AgentStats }),

  listReviewStats: ({ cursor, signal }) =>
    sendRequest({
      url: "/stats/reviews",
      params: { cursor },
      signal,
      schema: PaginatedReviewStatsList,
    }),
});
