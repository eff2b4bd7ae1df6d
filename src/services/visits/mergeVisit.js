// The three-way merge, used both when an editor saves and when the server has a newer version.
import { EMPTY_VISIT_CONTENT, MAX_NOTE_LENGTH } from "../../constants/visits";
import { findById, listIds, omitIds, subtractById } from "../../utils/lists";
import { countCodePoints } from "../../utils/text";

import { mergeNotes } from "./mergeNotes";
import { isSameProperty, splitOverflow } from "./visitRecord";

const SCALAR_FIELDS = [
  "visitedOn",
  "note",
  "overallOverride",
  "status",
  "coverPhotoId",
];

/** Returns `remote`, with each of `fieldNames` that `local` has changed. */
const mergeFields = (
  { base, local, remote },
  fieldNames = Object.keys(local),
) => {
  const changedNames = fieldNames.filter((name) => local[name] !== base[name]);
  return {
    ...remote,
    ...Object.fromEntries(changedNames.map((name) => [name, local[name]])),
  };
};

const selectField = ({ base, local, remote }, name) => ({
  base: base[name],
  local: local[name],
  remote: remote[name],
});

const mergeProperty = ({ base, local, remote }) =>
  isSameProperty(local, base) || isSameProperty(local, remote) ? remote : local;

/** Returns the photos of both sides. Absence from `remote` never removes a local photo. */
const mergePhotos = ({ base, local, remote }) => {
  const mergeLabel = (remotePhoto) => {
    const basePhoto = findById(base, remotePhoto.id) ?? {
      room: "",
      caption: "",
    };
    const localPhoto = findById(local, remotePhoto.id) ?? basePhoto;
    return mergeFields(
      { base: basePhoto, local: localPhoto, remote: remotePhoto },
      ["room", "caption"],
    );
  };
  return [...remote.map(mergeLabel), ...subtractById(local, remote)];
};

const resolveNoteConflict = (record, notes, createId) => {
  const note = mergeNotes(notes);
  if (countCodePoints(note) <= MAX_NOTE_LENGTH) {
    return {
      ...record,
      content: { ...record.content, note },
      notice: "notes_merged",
    };
  }
  const content = { ...record.content, note: notes.remote };
  return splitOverflow(
    { ...record, content },
    { note: notes.local },
    createId(),
  );
};

/**
 * Returns `record` with the merge of the contents `local` and `remote`, which both derive from
 * `base`. Where both changed a field, `local` wins, except that a note keeps both texts. With a
 * null `base`, everything that either side has filled in counts as a change.
 */
export const mergeVisit = (record, { base, local, remote }, createId) => {
  const sides = {
    base: base ?? { ...remote, ...EMPTY_VISIT_CONTENT },
    local,
    remote,
  };
  const removedPhotos = subtractById(sides.base.photos, local.photos);
  const removedPhotoIds = [
    ...new Set([...record.removedPhotoIds, ...listIds(removedPhotos)]),
  ];
  const content = {
    ...mergeFields(sides, SCALAR_FIELDS),
    property: mergeProperty(selectField(sides, "property")),
    scores: mergeFields(selectField(sides, "scores")),
    listingAttributes: mergeFields(selectField(sides, "listingAttributes")),
    photos: omitIds(mergePhotos(selectField(sides, "photos")), removedPhotoIds),
  };
  const mergedRecord = { ...record, content, removedPhotoIds };

  const notes = selectField(sides, "note");
  const hasNoteConflict = new Set(Object.values(notes)).size === 3;
  return hasNoteConflict
    ? resolveNoteConflict(mergedRecord, notes, createId)
    : mergedRecord;
};
