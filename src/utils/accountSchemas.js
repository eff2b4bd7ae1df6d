import * as z from "zod";

import { ERROR_MESSAGES } from "../constants/errorMessages";

import { createTextSchema } from "./validation";

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_LICENCE_NUMBER_LENGTH = 30;
export const MAX_BROKERAGE_LENGTH = 80;

export const EMPTY_AGENT_PROFILE = {
  licenceNumber: "",
  brokerage: "",
  region: "",
};

const createLineSchema = (maxLength, emptyMessage) =>
  createTextSchema({ maxLength }).regex(/[\p{L}\p{N}]/u, emptyMessage);

export const emailSchema = z
  .string()
  .trim()
  .max(254, ERROR_MESSAGES.max_length)
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, "Enter an email like name@example.com.");

export const codeAndPasswordSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/, "Enter the six digits from the email."),
  password: z
    .string()
    .min(8, ERROR_MESSAGES.password_too_short)
    .max(128, "Keep this to 128 characters or fewer."),
});

const displayNameSchema = createLineSchema(
  MAX_DISPLAY_NAME_LENGTH,
  "Enter your name.",
).refine(
  (name) => !/^(guest|former\s+user)$/i.test(name),
  ERROR_MESSAGES.name_reserved,
);

const agentProfileSchema = z.object({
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
    displayName: displayNameSchema,
    ...(hasAgentProfile && { agentProfile: agentProfileSchema }),
  });
