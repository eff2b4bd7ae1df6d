import {
  PaginatedAgentList,
  PaginatedReceivedRequestList,
  PaginatedSentRequestList,
  ReceivedRequest,
  RequestCounts,
  RequestOptions,
  SentRequest,
} from "../generated/schemas";

export const createOpinionRequestsApi = (sendRequest) => ({
  getRequestCounts: ({ signal }) =>
    sendRequest({ url: "/requests/counts", signal, schema: RequestCounts }),

  getRequestOptions: ({ propertyId, signal }) =>
    sendRequest({
      url: "/requests/options",
      params: { propertyId },
      signal,
      schema: RequestOptions,
    }),

  listAvailableAgents: ({ propertyId, searchText, cursor, signal }) =>
    sendRequest({
      url: "/requests/agents",
      params: { propertyId, q: searchText, cursor },
      signal,
      schema: PaginatedAgentList,
    }),

  createRequest: (data) =>
    sendRequest({
      method: "POST",
      url: "/requests",
      data,
      schema: SentRequest,
    }),

  listSentRequests: ({ cursor, signal }) =>
    sendRequest({
      url: "/requests",
      params: { cursor },
      signal,
      schema: PaginatedSentRequestList,
    }),

  getSentRequest: ({ requestId, signal }) =>
    sendRequest({ url: `/requests/${requestId}`, signal, schema: SentRequest }),

  withdrawRequest: (requestId) =>
    sendRequest({ method: "DELETE", url: `/requests/${requestId}` }),

  markReplyRead: (requestId) =>
    sendRequest({ method: "POST", url: `/requests/${requestId}/read` }),

  listReceivedRequests: ({ status, cursor, signal }) =>
    sendRequest({
      url: "/requests/received",
      params: { status, cursor },
      signal,
      schema: PaginatedReceivedRequestList,
    }),

  answerRequest: ({ requestId, answer }) =>
    sendRequest({
      method: "POST",
      url: `/requests/${requestId}/answer`,
      data: { answer },
      schema: ReceivedRequest,
    }),

  declineRequest: (requestId) =>
    sendRequest({ method: "POST", url: `/requests/${requestId}/decline` }),
});
