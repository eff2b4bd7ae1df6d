export const MIN_SHORTLIST_SIZE = 2;

export const MAX_SHORTLIST_SIZE = 20;

/** What a link to visits can show. `key` is the API's field, and `summary` lists it on a link. */
export const DISPLAY_OPTIONS = [
  {
    key: "showsPhotosAndScores",
    label: "Photos and scores",
    summary: "photos, scores",
  },
  {
    key: "showsListingAttributes",
    label: "Price and size",
    summary: "price",
  },
  { key: "showsNotes", label: "My notes", summary: "notes" },
];

export const DEFAULT_DISPLAY_OPTIONS = {
  showsPhotosAndScores: true,
  showsListingAttributes: true,
  showsNotes: false,
};

/** The wording and icon of each `targetType`. `contents` describes a page that has no options. */
export const SHARE_TARGETS = {
  visit: { label: "Visit", icon: "camera", sheetTitle: "Share this visit" },
  shortlist: {
    label: "Shortlist",
    icon: "list",
    sheetTitle: "Share a shortlist",
  },
  review: {
    label: "Review",
    icon: "star",
    sheetTitle: "Share this review",
    contents: "Its scores, positives and concerns, with any answers.",
  },
  property: {
    label: "Home",
    icon: "home",
    sheetTitle: "Share this home",
    contents: "Its public score and reviews. Nothing from your visits.",
  },
  agent: {
    label: "Agent profile",
    icon: "user",
    sheetTitle: "Share this profile",
    contents: "Name, brokerage, license number and latest reviews.",
  },
  seller_report: {
    label: "Seller report",
    icon: "file-text",
    sheetTitle: "Share this report",
    contents: "Open the link to print it. It updates as new reviews come in.",
  },
};
