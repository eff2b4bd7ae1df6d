import { buildAgentStats } from "../factories/agents";

import { buildPage, findById } from "./responses";

export const createAgentRoutes = (data) => {
  data.followedAgentIds ??= [];

  return {
    "GET /agents": () => buildPage(data.agents),
    "GET /agents/suggestions": () => ({ results: data.agents ?? [] }),
    "GET /agents/:id": ({ params }) => findById(data.agents, params.id),
    "GET /agents/:id/reviews": () => buildPage(data.reviews),
    "GET /feed": () => buildPage(data.feedReviews),
    "GET /stats": () => data.agentStats ?? buildAgentStats(),
    "GET /stats/reviews": () =>
      buildPage(data.reviews?.filter((review) => review.isOwn)),
    "GET /follows": () => ({ agentIds: data.followedAgentIds }),
    "POST /follows": ({ body }) => {
      data.followedAgentIds = [...data.followedAgentIds, body.agentId];
      return { agentIds: data.followedAgentIds };
    },
    "DELETE /follows/:agentId": ({ params }) => {
      data.followedAgentIds = data.followedAgentIds.filter(
        (id) => id !== params.agentId,
      );
    },
  };
};
