// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
import * as zod from "zod";

/** @typedef {zod.infer<typeof AccessToken>} AccessToken */
export const AccessToken = zod.object({
  access: zod.string(),
});

/** @typedef {zod.infer<typeof AgentProfile>} AgentProfile */
export const AgentProfile = zod.object({
  licenceNumber: zod.string(),
  brokerage: zod.string(),
  region: zod.string(),
  verified: zod.boolean(),
  acceptsRequests: zod.boolean(),
  followerCount: zod.int(),
});

/** @typedef {zod.infer<typeof Account>} Account */
export const Account = zod
  .object({
    id: zod.uuid(),
    email: zod.string().nullable(),
    displayName: zod.string(),
    role: zod.enum(["buyer", "agent", "guest"]),
    isAnonymous: zod.boolean(),
    wantsNotificationMail: zod.boolean(),
    agentProfile: zod.union([AgentProfile, zod.null()]),
    createdAt: zod.iso.datetime({
      offset: true,
    }),
  })
  .describe("A user, as only that user sees it.");

/** @typedef {zod.infer<typeof Credentials>} Credentials */
export const Credentials = zod.object({
  access: zod.string(),
  refresh: zod.string(),
  user: Account,
});

/** @typedef {zod.infer<typeof Health>} Health */
export const Health = zod.object({
  status: zod.string(),
});
export const refreshTokenRequestRefreshMin = 1;

/** @typedef {zod.infer<typeof RefreshTokenRequest>} RefreshTokenRequest */
export const RefreshTokenRequest = zod.object({
  refresh: zod.string().min(refreshTokenRequestRefreshMin),
});

/** @typedef {zod.infer<typeof ErrorBody>} ErrorBody */
export const ErrorBody = zod.object({
  code: zod.string(),
  message: zod.string(),
  fieldErrors: zod.record(
    zod.string(),
    zod.array(
      zod.object({
        code: zod.string(),
        message: zod.string(),
      }),
    ),
  ),
});
