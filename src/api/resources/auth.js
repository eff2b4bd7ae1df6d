import { AccessToken, Credentials } from "../generated/schemas";

export const createAuthApi = (sendRequest) => {
  const sendPost = (url, data, schema) =>
    sendRequest({ method: "POST", url, data, schema });

  return {
    createGuest: () => sendPost("/auth/guest", undefined, Credentials),
    requestCode: ({ email, purpose }) =>
      sendPost("/auth/code", { email, purpose }),
    registerUser: (registration) =>
      sendPost("/auth/register", registration, Credentials),
    upgradeGuest: (registration) =>
      sendPost("/auth/upgrade", registration, Credentials),
    signIn: ({ email, password }) =>
      sendPost("/auth/login", { email, password }, Credentials),
    resetPassword: ({ email, code, password }) =>
      sendPost("/auth/password-reset", { email, code, password }, Credentials),
    refreshAccessToken: (refresh) =>
      sendPost("/auth/refresh", { refresh }, AccessToken),
    revokeSession: (refresh) => sendPost("/auth/logout", { refresh }),
  };
};
