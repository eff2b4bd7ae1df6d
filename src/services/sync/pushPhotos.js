import pLimit from "p-limit";

import { findById, listIds } from "../../utils/lists";
import {
  isDeleted,
  listPendingPhotos,
  splitOverflow,
  removePhotos,
} from "../visits/visitRecord";

import { applyPhotoTombstones, applyUploadedPhoto } from "./serverResponses";
import { isRefusal } from "./syncErrors";

const UPLOAD_CONCURRENCY = 2;

export const deleteRemovedPhotos = async ({ api, visitStore }, visitId) => {
  for (const photoId of visitStore.getRecord(visitId).removedPhotoIds) {
    await api.deletePhoto(photoId);
    await visitStore.updateVisit(visitId, (record) =>
      applyPhotoTombstones(record, [photoId]),
    );
  }
};

const listCurrentPendingPhotos = (visitStore, visitId) => {
  const record = visitStore.getRecord(visitId);
  return isDeleted(record) ? [] : listPendingPhotos(record);
};

const uploadPhoto = async (
  { api, visitStore, photoStore },
  visitId,
  photoId,
) => {
  // The user may have removed or relabeled the photo while it waited for its turn.
  const photo = findById(
    listCurrentPendingPhotos(visitStore, visitId),
    photoId,
  );
  if (!photo) return;
  const file = await photoStore.createUploadPart(photoId);
  const uploadedPhoto = await api.uploadPhoto({ ...photo, visitId, file });
  await visitStore.updateVisit(visitId, (record) =>
    applyUploadedPhoto(record, uploadedPhoto),
  );
};

const moveToSecondVisit = (record, photoIds, createId) => {
  const photos = record.content.photos.filter(({ id }) =>
    photoIds.includes(id),
  );
  if (photos.length === 0) return record;
  const content = removePhotos(record.content, photoIds);
  return splitOverflow({ ...record, content }, { photos }, createId());
};

/** Tries every pending photo, and only then rejects if any failed, so that none blocks another. */
export const uploadPendingPhotos = async (context, visitId) => {
  const { visitStore, createId } = context;
  const limitConcurrency = pLimit(UPLOAD_CONCURRENCY);
  const excessPhotoIds = [];
  const errors = [];

  const tryUpload = async (photoId) => {
    // After one timeout, waiting two minutes for each other photo would hold up every visit.
    if (errors.some((error) => error.code === "timeout")) return;
    try {
      await uploadPhoto(context, visitId, photoId);
    } catch (error) {
      if (error.code === "photo_limit") excessPhotoIds.push(photoId);
      else errors.push(error);
    }
  };

  const photoIds = listIds(listCurrentPendingPhotos(visitStore, visitId));
  await Promise.all(
    photoIds.map((photoId) => limitConcurrency(tryUpload, photoId)),
  );
  await visitStore.updateVisit(visitId, (record) =>
    moveToSecondVisit(record, excessPhotoIds, createId),
  );
  // A temporary failure takes precedence, because it is what schedules a retry.
  if (errors.length > 0)
    throw errors.find((error) => !isRefusal(error)) ?? errors[0];
};
