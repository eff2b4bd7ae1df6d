import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useApiMutation } from "../useApiMutation";
import { useServices } from "../useServices";

import { useStoreUser } from "./useStoreUser";

export const useUpdateAccount = () => {
  const { api } = useServices();
  const storeUser = useStoreUser();
  return useApiMutation({
    mutationFn: async (changes) => storeUser(await api.updateAccount(changes)),
    invalidatedScopes: [
      QUERY_SCOPES.account,
      QUERY_SCOPES.agents,
      QUERY_SCOPES.listings,
      QUERY_SCOPES.requests,
      QUERY_SCOPES.reviews,
    ],
  });
};
