import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useApiMutation } from "../useApiMutation";
import { useServices } from "../useServices";
import { useUser } from "../useUser";

import { useStoreUser } from "./useStoreUser";

const upgradeGuest = async (api, registration) => {
  try {
    return (await api.upgradeGuest(registration)).user;
  } catch (error) {
    // An earlier attempt succeeded, but its response was lost.
    if (error.code === "already_upgraded") return api.getAccount();
    throw error;
  }
};

/** Registers a new user, or upgrades the guest, who keeps the same device session. */
export const useCreateAccount = () => {
  const { api, session } = useServices();
  const storeUser = useStoreUser();
  const isUpgrade = useUser() !== null;
  return useApiMutation({
    mutationFn: async (registration) =>
      isUpgrade
        ? storeUser(await upgradeGuest(api, registration))
        : session.start(await api.registerUser(registration)),
    invalidatedScopes: Object.values(QUERY_SCOPES),
  });
};
