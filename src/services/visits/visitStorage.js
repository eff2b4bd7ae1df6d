import DeviceError from "../DeviceError";

import { FORMAT_VERSION, VisitOrder, VisitRecord } from "./storedFormat";

const RECORD_KEY_PREFIX = "visits/";
const ORDER_KEY = "visitOrder";

/** Reads the user's visit records and their order from disk, and returns functions that write them. */
export const openVisitStorage = async (userStorage) => {
  const readValue = async (key, schema) => {
    try {
      return schema.parse(JSON.parse(await userStorage.getItem(key)));
    } catch {
      return null;
    }
  };

  const writeValue = async (key, value) => {
    try {
      await userStorage.setItem(key, JSON.stringify(value));
    } catch (cause) {
      throw new DeviceError("storage_failed", `Writing ${key} failed.`, {
        cause,
      });
    }
  };

  const keys = await userStorage.listKeys(RECORD_KEY_PREFIX);
  const records = await Promise.all(
    keys.map((key) => readValue(key, VisitRecord)),
  );
  const unreadableKeys = keys.filter((_key, index) => records[index] === null);

  // An unreadable record is never overwritten: the server's copy of that visit is stored beside it.
  const getKey = (visitId) => {
    let key = RECORD_KEY_PREFIX + visitId;
    while (unreadableKeys.includes(key)) key += "/copy";
    return key;
  };

  return {
    records: records.filter(
      (record, index) => record && keys[index] === getKey(record.id),
    ),
    order: (await readValue(ORDER_KEY, VisitOrder)) ?? {
      visitIds: [],
      isUnsent: false,
    },
    hasUnreadableRecords: unreadableKeys.length > 0,
    writeRecord: (record) => writeValue(getKey(record.id), record),
    removeRecord: (visitId) => userStorage.removeItem(getKey(visitId)),
    writeOrder: (order) =>
      writeValue(ORDER_KEY, { formatVersion: FORMAT_VERSION, ...order }),
  };
};
