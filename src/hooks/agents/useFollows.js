import { useQuery, useQueryClient } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useApiMutation } from "../useApiMutation";
import { useServices } from "../useServices";
import { useUser } from "../useUser";

const FOLLOWS_KEY = [QUERY_SCOPES.feed, "follows"];
const INVALIDATED_SCOPES = [QUERY_SCOPES.feed, QUERY_SCOPES.agents];

const selectAgentIds = (follows) => follows.agentIds;

export const useFollowedAgentIds = () => {
  const { api } = useServices();
  return useQuery({
    queryKey: FOLLOWS_KEY,
    queryFn: api.getFollows,
    select: selectAgentIds,
    enabled: !useUser().isAnonymous,
    // Every row of the directory mounts this query, and must not refetch it.
    staleTime: 60_000,
  });
};

export const useFollowAgent = () => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: api.followAgent,
    onSuccess: (follows) => queryClient.setQueryData(FOLLOWS_KEY, follows),
    invalidatedScopes: INVALIDATED_SCOPES,
  });
};

export const useUnfollowAgent = () => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: api.unfollowAgent,
    onSuccess: (_response, agentId) =>
      queryClient.setQueryData(FOLLOWS_KEY, ({ agentIds }) => ({
        agentIds: agentIds.filter((id) => id !== agentId),
      })),
    invalidatedScopes: INVALIDATED_SCOPES,
  });
};
