import { useQuery } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useServices } from "../useServices";

/** Keeps the stored user equal to the server's. Returns a function that refetches it now. */
export const useAccountRefresh = () => {
  const { api, session } = useServices();
  const { refetch } = useQuery({
    queryKey: [QUERY_SCOPES.account, "user"],
    queryFn: async ({ signal }) => {
      const user = await api.getAccount({ signal });
      await session.updateUser(user);
      return user;
    },
  });
  return refetch;
};
