import { createApi } from "../../api";
import { loadDraftStorage } from "../draftStorage";
import { createUserStorage } from "../userStorage";
import { startVisitServices } from "../visits/visitServices";

/** Builds everything that belongs to one signed-in user. Nothing here outlives `stop`. */
export const startUserServices = async ({ user, client, adapters, store }) => {
  const api = createApi(client.sendRequest);
  const userStorage = createUserStorage(adapters.keyValueStorage, user.id);
  const draftStorage = await loadDraftStorage(userStorage);
  const visits = await startVisitServices({
    user,
    api,
    adapters,
    store,
    userStorage,
    draftStorage,
  });

  return {
    adapters,
    api,
    userStorage,
    draftStorage,
    visits,
    getAccessToken: client.getAccessToken,
    stop: visits.stop,
  };
};
