import { buildSentRequest } from "../factories/opinionRequests";

import { buildPage, findById, omitById } from "./responses";

export const createOpinionRequestRoutes = (data) => {
  data.sentRequests ??= [];
  data.receivedRequests ??= [];

  const listReceivedRequests = (status) =>
    data.receivedRequests.filter((request) => request.status === status);

  return {
    "GET /requests/counts": () => ({
      unreadReplyCount: data.sentRequests.filter(
        (request) => request.hasUnreadReply,
      ).length,
      openReceivedCount: listReceivedRequests("open").length,
    }),
    "GET /requests/options": () => ({
      openRequestId: null,
      hasAvailableAgent: true,
      ...data.requestOptions,
    }),
    "GET /requests/agents": () => buildPage(data.agents),
    "GET /requests": () => buildPage(data.sentRequests),
    "POST /requests": ({ body }) => {
      const request = buildSentRequest({ question: body.question });
      data.sentRequests = [request, ...data.sentRequests];
      return request;
    },
    "GET /requests/:id": ({ params }) => findById(data.sentRequests, params.id),
    "DELETE /requests/:id": ({ params }) => {
      data.sentRequests = omitById(data.sentRequests, params.id);
    },
    "POST /requests/:id/read": ({ params }) => {
      findById(data.sentRequests, params.id).hasUnreadReply = false;
    },
    "GET /requests/received": ({ query }) =>
      buildPage(listReceivedRequests(query.status)),
    "POST /requests/:id/answer": ({ params, body }) =>
      Object.assign(findById(data.receivedRequests, params.id), {
        status: "answered",
        answer: body.answer,
      }),
    "POST /requests/:id/decline": ({ params }) => {
      data.receivedRequests = omitById(data.receivedRequests, params.id);
    },
  };
};
