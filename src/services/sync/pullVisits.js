import { insertAt, listIds } from "../../utils/lists";
import { isDeleted, needsMutation } from "../visits/visitRecord";

import {
  applyPhotoTombstones,
  applyServerVisit,
  applyVisitTombstone,
  createSyncedRecord,
} from "./serverResponses";

const PAGE_SIZE = 50;

/** A record with unsent fields keeps its merge base until its own mutation is answered. */
const canAdvanceBase = (record) => !isDeleted(record) && !needsMutation(record);

const applyTombstones = async ({ visitStore }, manifest) => {
  const deletedVisitIds = new Set(manifest.deletedVisitIds);
  const deletedPhotoIds = new Set(manifest.deletedPhotoIds);

  for (const { id, content } of visitStore.listRankedRecords()) {
    const photoIds = listIds(content.photos).filter((photoId) =>
      deletedPhotoIds.has(photoId),
    );
    if (photoIds.length > 0) {
      await visitStore.updateVisit(id, (record) =>
        applyPhotoTombstones(record, photoIds),
      );
    }
    if (deletedVisitIds.has(id))
      await visitStore.updateVisit(id, applyVisitTombstone);
  }
};

/** Without a tombstone, a missing visit was lost by the server, so it is queued as a new one. */
const requeueMissingVisits = async ({ visitStore }, serverIds) => {
  const missingRecords = visitStore
    .listRankedRecords()
    .filter(({ id }) => !serverIds.has(id));
  for (const { id } of missingRecords) {
    await visitStore.updateVisit(id, (record) =>
      canAdvanceBase(record) ? { ...record, base: null } : record,
    );
  }
};

/** Takes the server's order. A visit that the server lacks keeps its index. */
const adoptServerOrder = ({ visitStore }, serverIds) =>
  visitStore.updateOrder((order) => {
    if (order.isUnsent) return order;
    const visitIds = listIds(visitStore.listRankedRecords()).reduce(
      (ids, id, index) => (serverIds.has(id) ? ids : insertAt(ids, index, id)),
      [...serverIds],
    );
    return { visitIds };
  });

const fetchChangedVisits = async ({ api, visitStore, createId }, manifest) => {
  const hasChanged = ({ id, mutationId }) => {
    const record = visitStore.getRecord(id);
    if (!record) return true;
    return (
      canAdvanceBase(record) &&
      (record.base.isStale || record.base.mutationIds.at(-1) !== mutationId)
    );
  };

  const storeVisit = (visit) =>
    visitStore.updateRecord(visit.id, (record) => {
      if (!record) return createSyncedRecord(visit);
      return canAdvanceBase(record)
        ? applyServerVisit(record, visit, createId)
        : record;
    });

  const changedIds = listIds(manifest.visits.filter(hasChanged));
  for (let index = 0; index < changedIds.length; index += PAGE_SIZE) {
    const { results } = await api.listVisits(
      changedIds.slice(index, index + PAGE_SIZE),
    );
    for (const visit of results) await storeVisit(visit);
  }
};

export const pullVisits = async (context) => {
  const manifest = await context.api.getVisitManifest();
  const serverIds = new Set(listIds(manifest.visits));

  await applyTombstones(context, manifest);
  await requeueMissingVisits(context, serverIds);
  await adoptServerOrder(context, serverIds);
  await fetchChangedVisits(context, manifest);
};
