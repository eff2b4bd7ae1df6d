import isEqual from "fast-deep-equal";
import pLimit from "p-limit";

import { insertAt, listIds } from "../../utils/lists";
import DeviceError from "../DeviceError";

import { createRecord, isDeleted } from "./visitRecord";
import { openVisitStorage } from "./visitStorage";

/**
 * Holds one user's visit records in memory. Updates run one at a time, each on the latest state,
 * and become visible only after they are on disk.
 */
export const loadVisitStore = async (userStorage) => {
  const storage = await openVisitStorage(userStorage);
  const records = new Map(storage.records.map((record) => [record.id, record]));
  const runExclusively = pLimit(1);
  const listeners = new Set();
  let { order } = storage;
  let isClosed = false;

  const enqueueUpdate = (update) =>
    runExclusively(async () => {
      // A late response must not overwrite what the user's next session has written.
      if (isClosed)
        throw new DeviceError("signed_out", "The visit store is closed.");
      try {
        return await update();
      } finally {
        listeners.forEach((listener) => listener());
      }
    });

  // The order and the records are separate writes, so either can name a visit that the other lacks.
  const listRankedRecords = () =>
    [...new Set([...order.visitIds, ...records.keys()])]
      .map((visitId) => records.get(visitId))
      .filter((record) => !isDeleted(record));

  const writeOrder = async (changes) => {
    const newOrder = { ...order, ...changes };
    if (isEqual(newOrder, order)) return;
    await storage.writeOrder(newOrder);
    order = newOrder;
  };

  const writeRecord = async (record) => {
    await storage.writeRecord(record);
    records.set(record.id, record);
  };

  const removeRecord = async (visitId) => {
    await storage.removeRecord(visitId);
    records.delete(visitId);
  };

  /** Moves a record's `splitVisit` to its own record. Safe to repeat after an interruption. */
  const completeSplit = async (visitId) => {
    const splitVisit = records.get(visitId)?.splitVisit;
    if (!splitVisit) return;
    if (!records.has(splitVisit.id)) {
      const index = order.visitIds.indexOf(visitId) + 1;
      await writeOrder({
        visitIds: insertAt(order.visitIds, index, splitVisit.id),
      });
      await writeRecord(createRecord(splitVisit));
    }
    await writeRecord({ ...records.get(visitId), splitVisit: null });
  };

  /** `transform` takes the record, if there is one, and returns the new one or null to remove it. */
  const updateRecord = (visitId, transform) =>
    enqueueUpdate(async () => {
      await completeSplit(visitId);
      const record = records.get(visitId);
      const newRecord = await transform(record);
      if (newRecord === record) return;
      await (newRecord ? writeRecord(newRecord) : removeRecord(visitId));
      await completeSplit(visitId);
    });

  const interruptedIds = listIds(
    storage.records.filter((record) => record.splitVisit),
  );
  await Promise.allSettled(
    interruptedIds.map((id) => enqueueUpdate(() => completeSplit(id))),
  );

  return {
    hasUnreadableRecords: storage.hasUnreadableRecords,
    getRecord: (visitId) => records.get(visitId),
    /** Returns every record, including those of deleted visits, which come first. */
    listRecords: () => [
      ...[...records.values()].filter(isDeleted),
      ...listRankedRecords(),
    ],
    listRankedRecords,
    getOrder: () => order,
    updateRecord,

    /** Like `updateRecord`, but does nothing if the visit has been deleted in the meantime. */
    updateVisit: (visitId, transform) =>
      updateRecord(visitId, (record) =>
        isDeleted(record) ? record : transform(record),
      ),

    /** `getChanges` takes the order and returns the fields to change. */
    updateOrder: (getChanges) =>
      enqueueUpdate(() => writeOrder(getChanges(order))),

    subscribe: (listener) => listeners.add(listener),

    /** Refuses further updates, and resolves when the one in progress has ended. */
    close: () => {
      isClosed = true;
      listeners.clear();
      return runExclusively(() => {});
    },
  };
};
