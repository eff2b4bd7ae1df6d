import { AccessToken, Credentials } from "../generated/schemas";

export const createAuthApi = (sendRequest) => ({
  createGuest: () =>
    sendRequest({ method: "POST", url: "/auth/guest", schema: Credentials }),

  refreshAccessToken: (refresh) =>
    sendRequest({
      method: "POST",
      url: "/auth/refresh",
      data: { refresh },
      schema: AccessToken,
    }),
});
