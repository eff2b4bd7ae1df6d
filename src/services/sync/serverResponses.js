// Pure functions that return a record as it is after each response from the server.
import { findById } from "../../utils/lists";
import { mergeVisit } from "../visits/mergeVisit";
import { VisitContent } from "../visits/storedFormat";
import {
  createRecord,
  hasUnsentEdits,
  isDeleted,
  isDeletedElsewhere,
  removePhotos,
} from "../visits/visitRecord";

const createBase = ({ version, mutationIds }, content) => ({
  version,
  mutationIds: mutationIds.slice(0, version),
  content,
  isStale: false,
});

const isDescendant = (history, ancestor) =>
  history.mutationIds.includes(ancestor.mutationIds.at(-1));

/** Returns the content that both this phone's copy and the server's derive from, if it is known. */
const findCommonContent = (localBase, serverBase) => {
  if (localBase === null) return null;
  if (isDescendant(serverBase, localBase)) return localBase.content;
  // The server was restored from a backup, and is simply older unless it has changed since.
  return isDescendant(localBase, serverBase) ? serverBase.content : null;
};

export const createSyncedRecord = (serverVisit) => {
  const content = VisitContent.parse(serverVisit);
  return {
    ...createRecord({ id: serverVisit.id, content }),
    base: createBase(serverVisit, content),
  };
};

export const applyServerVisit = (record, serverVisit, createId) => {
  const { base } = createSyncedRecord(serverVisit);
  const sides = {
    base: findCommonContent(record.base, base),
    local: record.content,
    remote: base.content,
  };
  return mergeVisit({ ...record, base, mutation: null }, sides, createId);
};

/** The new base is what was sent, so an edit made during the request stays unsent. */
export const applyAcceptedMutation = (record, serverVisit) => {
  const { content } = record.mutation;
  const photos = content.photos.filter(({ id }) =>
    findById(serverVisit.photos, id),
  );
  return {
    ...record,
    base: createBase(serverVisit, { ...content, photos }),
    mutation: null,
  };
};

export const applyUploadedPhoto = (record, photo) => {
  const { content } = record.base;
  return {
    ...record,
    base: {
      ...record.base,
      content: { ...content, photos: [...content.photos, photo] },
      isStale: true,
    },
  };
};

export const applyPhotoTombstones = (record, photoIds) => ({
  ...record,
  content: removePhotos(record.content, photoIds),
  base: record.base && {
    ...record.base,
    content: removePhotos(record.base.content, photoIds),
  },
  removedPhotoIds: record.removedPhotoIds.filter(
    (id) => !photoIds.includes(id),
  ),
});

/** Removes the record, unless it has edits that the user must be offered as a new visit. */
export const applyVisitTombstone = (record) => {
  if (isDeleted(record) || !hasUnsentEdits(record)) return null;
  if (isDeletedElsewhere(record)) return record;
  return { ...record, base: null, mutation: null, notice: "deleted_elsewhere" };
};
