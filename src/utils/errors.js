import {
  ERROR_MESSAGES,
  FALLBACK_ERROR_MESSAGE,
} from "../constants/errorMessages";

/** Returns the user's wording for `error`, a request error or a field error. */
export const getErrorMessage = (error) =>
  ERROR_MESSAGES[error.code] ?? FALLBACK_ERROR_MESSAGE;

export const getErrorIcon = (error) =>
  error.code === "offline" ? "wifi-off" : "alert-circle";
