import { useQueryClient } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useServices } from "../useServices";

/** Returns a function that stores the user that a write returned. */
export const useStoreUser = () => {
  const { session } = useServices();
  const queryClient = useQueryClient();
  return async (user) => {
    // A read that began before the write would bring back the old user.
    await queryClient.cancelQueries({ queryKey: [QUERY_SCOPES.account] });
    await session.updateUser(user);
  };
};
