export const REQUEST_LIFETIME_DAYS = 14;

/** The limit of a question and of its answer. */
export const MAX_REQUEST_TEXT_LENGTH = 2000;
