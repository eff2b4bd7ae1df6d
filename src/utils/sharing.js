import {
  DISPLAY_OPTIONS,
  MAX_SHORTLIST_SIZE,
  MIN_SHORTLIST_SIZE,
} from "../constants/sharing";

import { formatDate } from "./dates";
import { formatScore } from "./scores";
import { formatCount, joinDetails } from "./text";
import { describeSyncError } from "./visits/visitLabels";

const VISIT_TARGET_TYPES = ["visit", "shortlist"];
const SHORTLIST_STATUSES = ["shortlisted", "offer_made"];
const FALLBACK_SHORTLIST_SIZE = 3;

export const describeLinkExpiry = ({ expiresAt }) =>
  expiresAt ? `Works until ${formatDate(expiresAt)}` : "Doesn't expire";

/** Returns "Shows photos, scores, price", or null for a `link` that has no display options. */
export const describeLinkContents = (link) => {
  if (!VISIT_TARGET_TYPES.includes(link.targetType)) return null;
  const summaries = DISPLAY_OPTIONS.filter(({ key }) => link[key]).map(
    ({ summary }) => summary,
  );
  return `Shows ${summaries.join(", ") || "address and date only"}`;
};

/** Returns "12 photos · scored 4.6". */
export const summarizeVisit = ({ photos, computedScore }) =>
  joinDetails(
    photos.length > 0 ? formatCount(photos.length, "photo") : "No photos",
    computedScore === null
      ? "unscored"
      : `scored ${formatScore(computedScore)}`,
  );

/** Says what an unsynced `visit` needs before the server can show it. */
export const describePendingSync = (visit, isOnline) => {
  if (!isOnline) return "Waiting for a connection.";
  if (visit.syncState === "failed") return describeSyncError(visit);
  const pendingPhotos = visit.photos.filter(
    ({ uploadState }) => uploadState !== "uploaded",
  );
  return pendingPhotos.length > 0
    ? `Waiting for ${formatCount(pendingPhotos.length, "photo")} to upload.`
    : "Waiting for your latest changes to upload.";
};

/** Returns the ids of the shortlisted `visits` or, with too few of those, of the top-ranked. */
export const suggestShortlistIds = (visits) => {
  const shortlistedVisits = visits.filter(({ status }) =>
    SHORTLIST_STATUSES.includes(status),
  );
  const suggestedVisits =
    shortlistedVisits.length >= MIN_SHORTLIST_SIZE
      ? shortlistedVisits.slice(0, MAX_SHORTLIST_SIZE)
      : visits.slice(0, FALLBACK_SHORTLIST_SIZE);
  return suggestedVisits.map(({ id }) => id);
};
