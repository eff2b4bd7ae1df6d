import { createApi } from "../../api";
import { loadDraftStorage } from "../draftStorage";
import { createUserStorage } from "../userStorage";

/** Builds everything that belongs to one signed-in user. Nothing here outlives `stop`. */
export const startUserServices = async ({ userId, client, adapters }) => {
  const api = createApi(client.sendRequest);
  const userStorage = createUserStorage(adapters.keyValueStorage, userId);
  const draftStorage = await loadDraftStorage(userStorage);

  return {
    adapters,
    api,
    userStorage,
    draftStorage,
    getAccessToken: client.getAccessToken,
    stop: () => {
      client.close();
    },
  };
};
