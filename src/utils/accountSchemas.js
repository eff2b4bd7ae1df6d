import * as z from "zod";

import {
  MAX_BROKERAGE_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_LICENCE_NUMBER_LENGTH,
} from "../constants/accounts";
import { ERROR_MESSAGES } from "../constants/errorMessages";

import { createTextSchema } from "./validation";

const createLineSchema = (maxLength, emptyMessage) =>
  createTextSchema({ maxLength }).regex(/[\p{L}\p{N}]/u, emptyMessage);

export const EMAIL_SCHEMA = z
  .string()
  .trim()
  .max(254, ERROR_MESSAGES.max_length)
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, "Enter an email like name@example.com.");

export const CODE_AND_PASSWORD_SCHEMA = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/, "Enter the six digits from the email."),
  password: z
    .string()
    .min(8, ERROR_MESSAGES.password_too_short)
    .max(128, "Keep this to 128 characters or fewer."),
});

const DISPLAY_NAME_SCHEMA = createLineSchema(
  MAX_DISPLAY_NAME_LENGTH,
  "Enter your name.",
).refine(
  (name) => !/^(guest|former\s+user)$/i.test(name),
  ERROR_MESSAGES.name_reserved,
);

const AGENT_PROFILE_SCHEMA = z.object({
  licenceNumber: createLineSchema(
    MAX_LICENCE_NUMBER_LENGTH,
    "Enter your license number.",
  ),
  brokerage: createLineSchema(MAX_BROKERAGE_LENGTH, "Enter your brokerage."),
  region: z.string().min(1, "Choose your state."),
});

/** Without `hasAgentProfile`, the form's `agentProfile` is neither checked nor submitted. */
export const createProfileSchema = (hasAgentProfile) =>
  z.object({
    displayName: DISPLAY_NAME_SCHEMA,
    ...(hasAgentProfile && { agentProfile: AGENT_PROFILE_SCHEMA }),
  });
