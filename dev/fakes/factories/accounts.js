import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";

export const buildBuyer = (overrides) => ({
  id: randomUUID(),
  email: "alex@example.com",
  displayName: "Alex Rivera",
  role: "buyer",
  isAnonymous: false,
  wantsNotificationMail: true,
  agentProfile: null,
  createdAt: "2027-01-02T10:00:00Z",
  ...overrides,
});

export const buildGuest = () =>
  buildBuyer({
    email: null,
    displayName: "Guest",
    role: "guest",
    isAnonymous: true,
  });

export const buildAgentAccount = (profileOverrides) =>
  buildBuyer({
    email: "dana@example.com",
    displayName: "Dana Reyes",
    role: "agent",
    agentProfile: {
      licenceNumber: "DRE 01234567",
      brokerage: "Bayline Realty",
      region: "CA",
      verified: true,
      isLicenceRejected: false,
      acceptsRequests: true,
      followerCount: 0,
      ...profileOverrides,
    },
  });

/** An unsigned token with a 15-minute lifetime. */
export const buildAccessToken = () => {
  const claims = JSON.stringify({ iat: 0, exp: 900, jti: randomUUID() });
  return `header.${Buffer.from(claims).toString("base64url")}.signature`;
};

export const buildCredentials = (user) => ({
  access: buildAccessToken(),
  refresh: `refresh-${user.id}`,
  user,
});
