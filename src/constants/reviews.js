import { QUERY_SCOPES } from "./queryScopes";

export const MIN_BODY_LENGTH = 20;
export const MAX_BODY_LENGTH = 5000;
export const MAX_CONCERN_ANSWER_LENGTH = 2000;

// An item is one positive or one concern.
export const MAX_ITEM_COUNT = 20;
export const MAX_ITEM_LENGTH = 300;

/** The scopes whose data includes reviews or is computed from them. */
export const REVIEW_DEPENDENT_SCOPES = [
  QUERY_SCOPES.reviews,
  QUERY_SCOPES.properties,
  QUERY_SCOPES.listings,
  QUERY_SCOPES.feed,
  QUERY_SCOPES.agents,
];

export const REPORT_REASONS = [
  {
    value: "discrimination",
    icon: "users",
    title: "About people, not the home",
  },
  { value: "abuse", icon: "frown", title: "Abusive or offensive" },
  {
    value: "private_information",
    icon: "lock",
    title: "Shares private details",
  },
  {
    value: "misinformation",
    icon: "alert-triangle",
    title: "False or misleading",
  },
  { value: "spam", icon: "volume-2", title: "Spam or advertising" },
  { value: "other", icon: "more-horizontal", title: "Something else" },
];
