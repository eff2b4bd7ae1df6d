import {
  buildAccessToken,
  buildAgentAccount,
  buildBuyer,
  buildCredentials,
  buildGuest,
} from "../factories/accounts";

const applyChanges = (user, { agentProfile, ...changes }) => {
  const storedProfile =
    user.agentProfile ?? buildAgentAccount({ verified: false }).agentProfile;
  return {
    ...user,
    ...changes,
    ...(agentProfile && {
      agentProfile: { ...storedProfile, ...agentProfile },
    }),
  };
};

export const createAuthRoutes = (data) => {
  const signIn = (user) => {
    data.user = user;
    return buildCredentials(user);
  };

  return {
    "POST /auth/guest": () => signIn(buildGuest()),
    "POST /auth/code": () => {},
    "POST /auth/register": ({ body }) =>
      signIn(applyChanges(buildBuyer(), body)),
    "POST /auth/upgrade": ({ body }) =>
      signIn(applyChanges(buildBuyer({ id: data.user.id }), body)),
    "POST /auth/login": ({ body }) => signIn(buildBuyer({ email: body.email })),
    "POST /auth/password-reset": ({ body }) =>
      signIn(buildBuyer({ email: body.email })),
    "POST /auth/refresh": () => ({ access: buildAccessToken() }),
    "POST /auth/logout": () => {},
    "GET /account": () => data.user,
    "PATCH /account": ({ body }) => {
      data.user = applyChanges(data.user, body);
      return data.user;
    },
    "DELETE /account": () => {},
    "GET /contact": () => ({ email: "hello@porchnote.example" }),
  };
};
