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
  link_unavailable: "No app on this phone can open that link.",

  // Any field
  blank: "Fill this in.",
  required: "Fill this in.",
  invalid: "This doesn't look right.",
  max_length: "This is too long.",
  min_length: "This is too short.",

  // Accounts
  credentials_incorrect: "That email and password don't match.",
  account_suspended: "This account has been suspended.",
  session_ended: "You've been signed out. Sign in to continue.",
  staff_account: "Ask an administrator to remove your staff access first.",
  name_reserved: "Choose a different name.",
  code_incorrect: "That code isn't right. Check the latest email.",
  code_expired: "That code no longer works. Tap Resend code.",
  code_failure_limit: "Too many wrong codes today. Try again tomorrow.",
  code_request_limit: "Too many codes were sent today. Try again tomorrow.",
  guest_session_limit:
    "Too many guests on this network today. Create an account instead.",
  password_too_short: "Use at least 8 characters.",
  password_too_common: "That password is too easy to guess.",
  password_entirely_numeric: "Use more than just numbers.",
  password_too_similar: "That's too close to your email address.",

  // Properties
  street_required: "Add the street's name, as in 710 Ashbury St.",

  // Visits
  storage_failed: "That couldn't be saved. Free up some space on this phone.",
  visit_limit: "You have 1,000 visits. Delete one to make room for another.",
  photo_import_failed:
    "That photo couldn't be added. It may be unreadable, or this phone may be full.",
  photo_too_large:
    "A photo is too large to upload. Remove it to finish syncing.",
  photo_missing:
    "A photo is waiting for the phone that took it. Open Porchnote there, or remove the photo.",
  storage_unavailable:
    "Photos can't be uploaded right now. They're safe on this phone.",
  photo_picker_failed: "Your photos couldn't be opened. Try again.",
  capture_failed: "That photo wasn't taken. Try again.",
  camera_unavailable:
    "The camera didn't start. Tap Done, then Add photo to use your library.",
  maps_unavailable: "This phone has no maps app to give directions.",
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
