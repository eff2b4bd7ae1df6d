import { createApi } from "../../api";
import { createHttpClient } from "../../api/httpClient";
import {
  selectUser,
  sessionEnded,
  userReceived,
} from "../../redux/sessionSlice";

import { createAuthorizedClient } from "./authorizedClient";
import { createCredentialStorage } from "./credentialStorage";
import { startUserServices } from "./userServices";

/** Starts and stops the signed-in user's services. */
export const createSession = ({ adapters, store }) => {
  const sendRequest = createHttpClient(adapters);
  const credentialStorage = createCredentialStorage(adapters);
  const publicApi = createApi(sendRequest);
  const signedOutServices = { adapters, api: publicApi, stop: () => {} };
  let services = signedOutServices;
  let refreshToken = null;

  const getUser = () => selectUser(store.getState());

  const stopServices = () => {
    services.stop();
    services = signedOutServices;
  };

  const deactivateUser = () => {
    stopServices();
    store.dispatch(sessionEnded());
  };

  const end = async () => {
    deactivateUser();
    await credentialStorage.clearCredentials();
  };

  // Not awaited, and allowed to fail: the phone deletes its only copy of the token either way.
  const revokeSession = () => {
    publicApi.revokeSession(refreshToken).catch(() => {});
  };

  const activateUser = async ({ access, refresh, user }) => {
    const client = createAuthorizedClient({
      sendRequest,
      access,
      refresh,
      onUnauthorized: end,
    });
    services = await startUserServices({
      user,
      client,
      adapters,
      store,
    });
    refreshToken = refresh;
    store.dispatch(userReceived(user));
  };

  return {
    getServices: () => services,
    stopServices,
    end,

    /** Resumes the stored session, without waiting for the network. */
    restore: async () => {
      const credentials = await credentialStorage.loadCredentials();
      // After a storage failure the credentials stay, so the next launch tries again.
      if (credentials) await activateUser(credentials).catch(deactivateUser);
      else deactivateUser();
    },

    /** Replaces the current session, if any, with the one in `credentials`. */
    start: async (credentials) => {
      await credentialStorage.saveCredentials(credentials);
      if (getUser()) revokeSession();
      services.stop();
      await activateUser(credentials);
    },

    signOut: () => {
      revokeSession();
      return end();
    },

    /** Stores a newer copy of the signed-in user. Any other `user` is a late response. */
    updateUser: async (user) => {
      const isUnchanged = JSON.stringify(user) === JSON.stringify(getUser());
      if (user.id !== getUser()?.id || isUnchanged) return;
      store.dispatch(userReceived(user));
      await credentialStorage.saveUser(user);
    },
  };
};
