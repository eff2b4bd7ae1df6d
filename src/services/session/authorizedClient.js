import { jwtDecode } from "jwt-decode";

import ApiError from "../../api/ApiError";
import { createAuthApi } from "../../api/resources/auth";

const RENEWAL_MARGIN_MS = 60_000;

/** Measures from the token's lifetime, not its expiry time, so a wrong device clock is harmless. */
const computeRenewalTime = (accessToken) => {
  const { exp, iat } = jwtDecode(accessToken);
  return Date.now() + (exp - iat) * 1000 - RENEWAL_MARGIN_MS;
};

/**
 * Sends requests as one device session and renews its access token. After `close`, every request
 * fails, even one in flight, so work that outlives a sign-out can never reach the next user.
 */
export const createAuthorizedClient = ({
  sendRequest,
  access,
  refresh,
  onUnauthorized,
}) => {
  const authApi = createAuthApi(sendRequest);
  let accessToken = access;
  let renewalTime = access ? computeRenewalTime(access) : 0;
  let pendingRenewal = null;
  let isClosed = false;

  const assertOpen = () => {
    if (isClosed)
      throw new ApiError({
        code: "signed_out",
        message: "The session is closed.",
      });
  };

  const renewAccessToken = async () => {
    try {
      accessToken = (await authApi.refreshAccessToken(refresh)).access;
      renewalTime = computeRenewalTime(accessToken);
    } finally {
      pendingRenewal = null;
    }
  };

  const getAccessToken = async () => {
    if (!isClosed && Date.now() >= renewalTime) {
      pendingRenewal ??= renewAccessToken();
      await pendingRenewal;
    }
    assertOpen();
    return accessToken;
  };

  const sendWithToken = (config, token) =>
    sendRequest({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    });

  const sendWithRenewal = async (config) => {
    const token = await getAccessToken();
    try {
      return await sendWithToken(config, token);
    } catch (error) {
      if (error.code !== "token_expired") throw error;
      if (token === accessToken) renewalTime = 0;
      return sendWithToken(config, await getAccessToken());
    }
  };

  const settleInSession = async (pendingResult) => {
    try {
      const result = await pendingResult;
      assertOpen();
      return result;
    } catch (error) {
      if (error.status === 401 && !isClosed) await onUnauthorized();
      throw error;
    }
  };

  return {
    getAccessToken: () => settleInSession(getAccessToken()),
    sendRequest: (config) => settleInSession(sendWithRenewal(config)),
    // Not awaited, and allowed to fail: the phone deletes its only copy of `refresh` either way.
    revoke: () => {
      authApi.revokeSession(refresh).catch(() => {});
    },
    close: () => {
      isClosed = true;
    },
  };
};
