import { Follows } from "../generated/schemas";

export const createAgentsApi = (sendRequest) => ({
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
});
