import { createApi } from "../../api";
import { createHttpClient } from "../../api/httpClient";
import { sessionEnded, userReceived } from "../../redux/sessionSlice";

import { createAuthorizedClient } from "./authorizedClient";
import { createCredentialStorage } from "./credentialStorage";
import { startUserServices } from "./userServices";

/** Starts and stops the signed-in user's services. */
export const createSession = ({ adapters, store }) => {
  const sendRequest = createHttpClient(adapters);
  const credentialStorage = createCredentialStorage(adapters);
  const signedOutServices = {
    adapters,
    api: createApi(sendRequest),
    stop: () => {},
  };
  let services = signedOutServices;

  const stopServices = () => {
    services.stop();
    services = signedOutServices;
  };

  const end = async () => {
    stopServices();
    store.dispatch(sessionEnded());
    await credentialStorage.clearCredentials();
  };

  const activateUser = async ({ access, refresh, user }) => {
    const client = createAuthorizedClient({
      sendRequest,
      access,
      refresh,
      onUnauthorized: end,
    });
    services = await startUserServices({
      userId: user.id,
      client,
      adapters,
      store,
    });
    store.dispatch(userReceived(user));
  };

  return {
    getServices: () => services,
    stopServices,
    end,

    /** Resumes the stored session, without waiting for the network. */
    restore: async () => {
      const credentials = await credentialStorage.loadCredentials();
      if (credentials) await activateUser(credentials);
      else store.dispatch(sessionEnded());
    },

    /** Replaces the current session, if any, with the one in `credentials`. */
    start: async (credentials) => {
      await credentialStorage.saveCredentials(credentials);
      services.stop();
      await activateUser(credentials);
    },

    updateUser: async (user) => {
      store.dispatch(userReceived(user));
      await credentialStorage.saveUser(user);
    },
  };
};
