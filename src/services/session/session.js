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
  const signedOutServices = {
    adapters,
    api: createApi(sendRequest),
    stop: () => {},
  };
  let services = signedOutServices;
  let client = null;

  const getUser = () => selectUser(store.getState());

  const stopServices = () => {
    client?.close();
    client = null;
    services.stop();
    services = signedOutServices;
  };

  const deactivateUser = ({ isRevoked = false } = {}) => {
    stopServices();
    store.dispatch(sessionEnded({ isRevoked }));
  };

  const end = async (options) => {
    deactivateUser(options);
    await credentialStorage.clearCredentials();
  };

  const activateUser = async ({ access, refresh, user }) => {
    // Mounted screens keep the stopped services until the new ones are ready.
    client?.close();
    services.stop();
    client = createAuthorizedClient({
      sendRequest,
      access,
      refresh,
      onUnauthorized: () => end({ isRevoked: true }),
    });
    services = await startUserServices({ user, client, adapters, store });
    store.dispatch(userReceived(user));
  };

  return {
    getServices: () => services,
    stopServices,

    /** Resumes the stored session, without waiting for the network. */
    restore: async () => {
      const credentials = await credentialStorage.loadCredentials();
      // After a storage failure the credentials stay, so the next launch tries again.
      if (credentials)
        await activateUser(credentials).catch(() => deactivateUser());
      else deactivateUser();
    },

    /** Replaces the current session, if any, with the one in `credentials`. */
    start: async (credentials) => {
      await credentialStorage.saveCredentials(credentials);
      client?.revoke();
      await activateUser(credentials);
    },

    signOut: () => {
      client.revoke();
      return end();
    },

    /** Deletes the account on the server, then everything that this phone stores for it. */
    deleteAccount: async () => {
      const { api, visits } = services;
      try {
        await api.deleteAccount();
      } catch (error) {
        // A retry after a lost response gets a 401, which has already ended the session.
        if (getUser()) throw error;
      }
      await visits.erase().finally(end);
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
