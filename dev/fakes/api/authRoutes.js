import {
  buildAccessToken,
  buildCredentials,
  buildGuest,
} from "../factories/accounts";

export const createAuthRoutes = (data) => ({
  "POST /auth/guest": () => {
    data.user = buildGuest();
    return buildCredentials(data.user);
  },
  "POST /auth/refresh": () => ({ access: buildAccessToken() }),
  "GET /account": () => data.user,
});
