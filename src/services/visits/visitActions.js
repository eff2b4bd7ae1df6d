import { MAX_VISIT_COUNT } from "../../constants/visits";
import { listIds, subtractById } from "../../utils/lists";
import DeviceError from "../DeviceError";

import { mergeVisit } from "./mergeVisit";
import { insertByScore, sortByScore } from "./ranking";
import { VisitContent } from "./storedFormat";
import {
  createDeletedRecord,
  createRecord,
  isDeleted,
  isDeletedElsewhere,
  removePhotos,
} from "./visitRecord";

/** What the user can do to visits. Each action resolves once it is on disk, and then syncs. */
export const createVisitActions = ({
  visitStore,
  photoStore,
  createId,
  requestSync,
}) => {
  const reserveRank = (record) =>
    visitStore.updateOrder(() => {
      const records = visitStore.listRankedRecords();
      if (records.length >= MAX_VISIT_COUNT) {
        throw new DeviceError(
          "visit_limit",
          `A user can have at most ${MAX_VISIT_COUNT} visits.`,
        );
      }
      return { visitIds: listIds(insertByScore(records, record)) };
    });

  /** Merges an edit with whatever sync has changed since the editor read `base`. */
  const mergeEdit = (record, base, content) => {
    const remote = record.content;
    // The editor still lists these photos, but sync has since deleted them or moved them away.
    const missingIds = listIds(subtractById(base?.photos ?? [], remote.photos));
    const sides = {
      base: base && removePhotos(base, missingIds),
      local: removePhotos(content, missingIds),
      remote,
    };
    return mergeVisit(record, sides, createId);
  };

  /** Gives the photos that this phone still has new ids, since a photo belongs to one visit. */
  const copyContent = async (content) => {
    const copy = { ...content, photos: [], coverPhotoId: null };
    for (const photo of content.photos) {
      const uri = photoStore.getUri(photo.id, "full");
      if (!uri) continue;
      const { id } = await photoStore.importPhoto(uri);
      copy.photos.push({ ...photo, id });
      if (photo.id === content.coverPhotoId) copy.coverPhotoId = id;
    }
    return copy;
  };

  /**
   * Saves `content` as an edit of `base`, the visit as the editor first read it, or as a new visit
   * if `base` is null. Returns the visit's id, which is a new one if the visit has been deleted.
   */
  const saveVisit = async ({ id, base, content: values }) => {
    const content = VisitContent.parse(values);
    const isNew = !base && !visitStore.getRecord(id);
    if (isNew) await reserveRank({ id, content });

    let savedId = id;
    await visitStore.updateRecord(id, async (record) => {
      if (isNew && !record) return createRecord({ id, content });
      if (!isDeleted(record) && !isDeletedElsewhere(record))
        return mergeEdit(record, base, content);
      savedId = createId();
      const splitVisit = {
        id: savedId,
        content: await copyContent(content),
        notice: null,
      };
      return { ...createDeletedRecord(id), splitVisit };
    });
    requestSync();
    return savedId;
  };

  const reorderVisits = async (visitIds) => {
    await visitStore.updateOrder(() => ({ visitIds, isUnsent: true }));
    requestSync();
  };

  return {
    saveVisit,
    reorderVisits,
    importPhoto: photoStore.importPhoto,

    updateVisit: (visit, changes) =>
      saveVisit({
        id: visit.id,
        base: visit,
        content: { ...visit, ...changes },
      }),

    deleteVisit: async (visitId) => {
      await visitStore.updateRecord(visitId, () =>
        createDeletedRecord(visitId),
      );
      requestSync();
    },

    sortVisitsByScore: () =>
      reorderVisits(listIds(sortByScore(visitStore.listRankedRecords()))),

    dismissNotice: (visitId) =>
      visitStore.updateVisit(visitId, (record) => ({
        ...record,
        notice: null,
      })),
  };
};
