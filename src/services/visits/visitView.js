import { computeScore } from "../../utils/scores";

import {
  hasUnsentChanges,
  isDeletedElsewhere,
  listPendingPhotos,
} from "./visitRecord";

const getSyncState = (record, { isSyncing, errorCode }) => {
  if (isDeletedElsewhere(record)) return "local";
  if (!hasUnsentChanges(record)) return "synced";
  if (errorCode) return "failed";
  return isSyncing ? "syncing" : "local";
};

const buildView = (record, rank, progress) => {
  const { id, content, notice } = record;
  const syncState = getSyncState(record, progress);
  const pendingPhotos = listPendingPhotos(record);
  const pendingState = syncState === "failed" ? "failed" : "pending";
  return {
    ...content,
    id,
    rank,
    notice,
    syncState,
    syncErrorCode: syncState === "failed" ? progress.errorCode : null,
    computedScore: computeScore(content.scores, content.overallOverride),
    photos: content.photos.map((photo) => ({
      ...photo,
      uploadState: pendingPhotos.includes(photo) ? pendingState : "uploaded",
    })),
  };
};

const cachedViews = new WeakMap();

/** Returns the visit as screens see it: the same object for the same arguments as last time. */
export const getVisitView = (record, rank, progress) => {
  const cached = cachedViews.get(record);
  if (cached?.progress === progress && cached.view.rank === rank)
    return cached.view;
  const view = buildView(record, rank, progress);
  cachedViews.set(record, { view, progress });
  return view;
};
