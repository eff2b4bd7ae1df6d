export const FALLBACK_ERROR_MESSAGE = "Something went wrong. Try again.";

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

  // The phone
  draft_storage_failed:
    "Your draft couldn't be saved. Free up some space on this phone.",
  export_failed: "Your homes couldn't be exported. Try again.",

  // Reviews
  review_exists:
    "You've already reviewed this home. Save again to replace that review with this one.",
  guest_review_limit:
    "Guests can post 3 reviews a day. Create an account to post more. Your draft is saved.",
  guest_review_ip_limit:
    "This network has reached today's limit for guest reviews. Create an account to post. Your draft is saved.",
  review_id_in_use:
    "This draft can't be published. Copy your text, discard the draft and start again.",
  own_listing: "You can't review your own listing.",
  answered_concern_changed:
    "The listing agent just answered a concern that you changed, so it has to stay. Save again to keep it.",
  review_reported: "You've already reported this review.",
  own_review: "This is your own review.",
  author_deleted: "This author no longer has an account.",

  // Agents and listings
  cannot_follow_self: "You can't follow yourself.",
  agent_unverified: "You can do this once we've verified your license.",
  listing_agent_required: "Only this home's listing agent can do this.",
  concern_answered: "An earlier listing agent has already answered this.",

  // Second opinions
  request_already_open: "You already have an open request about this home.",
  request_limit: "That's all your questions for today. Try again tomorrow.",
  no_agent_available: "No agents are available for this home right now.",
  agent_unavailable: "That agent isn't available now. Choose another.",
  request_answered: "This request has already been answered.",
  request_declined: "This request was declined and is now closed.",
  request_expired: "This request has expired.",

  // Partners
  invitation_invalid: "That code is wrong, used or expired. Ask for a new one.",
  own_invitation:
    "That's your own code. Your partner enters it on their phone.",
  partner_exists: "One of you already has a partner, and has to unlink first.",
};
