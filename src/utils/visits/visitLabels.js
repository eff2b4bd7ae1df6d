import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { formatDate } from "../dates";
import { getErrorMessage } from "../errors";
import { formatCount } from "../text";

const DAY_NAMES_BY_OFFSET = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

const getDayOffset = (isoDate) =>
  differenceInCalendarDays(parseISO(isoDate), new Date());

/** Returns "Today" or "Jan 3". */
export const formatVisitDate = (visitedOn) =>
  DAY_NAMES_BY_OFFSET[getDayOffset(visitedOn)] ?? formatDate(visitedOn);

/** Returns "Visited today", "Planned for Jan 12" or, for the status "to_see", "Added Jan 3". */
export const describeVisitDate = ({ visitedOn, status }) => {
  const dayOffset = getDayOffset(visitedOn);
  const day =
    DAY_NAMES_BY_OFFSET[dayOffset]?.toLowerCase() ?? formatDate(visitedOn);
  if (dayOffset > 0) return `Planned for ${day}`;
  return `${status === "to_see" ? "Added" : "Visited"} ${day}`;
};

const countPhotos = (photos, uploadState) =>
  photos.filter((photo) => photo.uploadState === uploadState).length;

const describeProgress = (photos) => {
  const uploadedCount = countPhotos(photos, "uploaded");
  return uploadedCount < photos.length
    ? `Uploading ${uploadedCount + 1} of ${photos.length}`
    : "Syncing";
};

const describeFailure = (photos) => {
  const failedCount = countPhotos(photos, "failed");
  return failedCount > 0
    ? `Retry ${formatCount(failedCount, "photo")}`
    : "Retry";
};

/** Returns the `label`, `icon` and `tone` of a visit's sync badge. */
export const describeSyncState = ({ syncState, photos }) => {
  switch (syncState) {
    case "local":
      return { label: "Only on this phone", icon: "smartphone" };
    case "syncing":
      return { label: describeProgress(photos), icon: "upload-cloud" };
    case "failed":
      return {
        label: describeFailure(photos),
        icon: "refresh-cw",
        tone: "danger",
      };
    default:
      return { label: "Synced", icon: "cloud" };
  }
};

/** Explains a failed sync. A visit's fields always fit in a request, so only a photo is too large. */
export const describeSyncError = ({ syncErrorCode }) =>
  getErrorMessage({
    code:
      syncErrorCode === "body_too_large" ? "photo_too_large" : syncErrorCode,
  });
