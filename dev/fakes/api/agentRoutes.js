export const createAgentRoutes = (data) => {
  data.followedAgentIds ??= [];

  return {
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
