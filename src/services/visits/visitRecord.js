// Pure functions over a VisitRecord. The sync queue is whatever `hasUnsentChanges` selects.
import isEqual from "fast-deep-equal";

import { findById, listIds, omitIds, subtractById } from "../../utils/lists";
import { getPropertyKey } from "../../utils/map/propertyIdentity";

import { FORMAT_VERSION } from "./storedFormat";

export const createRecord = ({ id, content, notice = null }) => ({
  formatVersion: FORMAT_VERSION,
  id,
  content,
  base: null,
  mutation: null,
  removedPhotoIds: [],
  notice,
  splitVisit: null,
});

export const createDeletedRecord = (id) => createRecord({ id, content: null });

export const isDeleted = (record) => !record?.content;

/** True while the user has yet to keep or discard edits to a visit that another device deleted. */
export const isDeletedElsewhere = (record) =>
  record.notice === "deleted_elsewhere";

export const isSameProperty = (property, otherProperty) =>
  getPropertyKey(property) === getPropertyKey(otherProperty);

/** Returns the fields of `content` that a mutation carries, apart from photo labels. */
export const getMutationFields = ({ property, photos, ...fields }) => ({
  ...fields,
  propertyId: property.id,
});

export const removePhotos = (content, photoIds) => ({
  ...content,
  photos: omitIds(content.photos, photoIds),
});

export const getPhotoLabel = ({ id, room, caption }) => ({ id, room, caption });

const hasUnsentLabels = ({ content, base }) =>
  base.content.photos.some((basePhoto) => {
    const photo = findById(content.photos, basePhoto.id) ?? basePhoto;
    return !isEqual(getPhotoLabel(photo), getPhotoLabel(basePhoto));
  });

export const needsMutation = (record) =>
  record.mutation !== null ||
  record.base === null ||
  !isEqual(
    getMutationFields(record.content),
    getMutationFields(record.base.content),
  ) ||
  hasUnsentLabels(record);

export const listPendingPhotos = ({ content, base }) =>
  subtractById(content.photos, base?.content.photos ?? []);

/** True if this phone holds something that would be lost with the record. */
export const hasUnsentEdits = (record) =>
  needsMutation(record) || listPendingPhotos(record).length > 0;

export const hasUnsentChanges = (record) => {
  if (isDeleted(record)) return true;
  if (isDeletedElsewhere(record)) return false;
  return hasUnsentEdits(record) || record.removedPhotoIds.length > 0;
};

/** Returns the ids of the photos whose files the record needs. */
export const listReferencedPhotoIds = (record) =>
  [record?.content, record?.splitVisit?.content].flatMap((content) =>
    listIds(content?.photos ?? []),
  );

/** Adds a second visit to the same property for `overflow`, a note or photos past a visit's limits. */
export const splitOverflow = (record, overflow, secondVisitId) => ({
  ...record,
  splitVisit: {
    id: secondVisitId,
    content: { ...record.content, note: "", photos: [], ...overflow },
    notice: "overflow",
  },
});
