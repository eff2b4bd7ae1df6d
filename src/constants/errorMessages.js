export const FALLBACK_ERROR_MESSAGE = "Something went wrong. Please try again.";

/** What the user reads for each error code, of a whole request or of one field. */
export const ERROR_MESSAGES = {
  // Any request
  offline: "You're offline — try again when connected.",
  timeout: "That took too long. Check your connection and try again.",
  unexpected_response: "Porchnote can't be reached right now. Try again soon.",
  not_found: "This is no longer available.",
  throttled: "That's a lot of tries. Wait a little, then try again.",
  body_too_large: "That's too much to send at once. Shorten it and try again.",
  validation_error: "Some of that can't be saved. Check it and try again.",
  account_required: "Create an account to do this.",
  agent_required: "Only agents can do this.",

  // Any field
  blank: "Fill this in.",
  required: "Fill this in.",
  invalid: "This doesn't look right.",
  max_length: "This is too long.",
  min_length: "This is too short.",

  // Accounts

  // Properties

  // Visits

  // Reviews

  // Agents and listings

  // Second opinions

  // Partners

  // Sharing
};
