import { createSyncedRecord } from "../../src/services/sync/serverResponses";
import { createUserStorage } from "../../src/services/userStorage";
import {
  getPhotoDirectory,
  getPhotoFileName,
} from "../../src/services/visits/photoStore";
import { openVisitStorage } from "../../src/services/visits/visitStorage";

/** Puts `visits` from `buildVisit` on the fake phone, in that order and with their photo files. */
export const storeVisits = async (
  { keyValueStorage, photoFiles },
  userId,
  visits,
) => {
  const storage = await openVisitStorage(
    createUserStorage(keyValueStorage, userId),
  );
  await storage.writeOrder({
    visitIds: visits.map(({ id }) => id),
    isUnsent: false,
  });

  for (const visit of visits) {
    const record = {
      ...createSyncedRecord(visit),
      notice: visit.notice ?? null,
    };
    await storage.writeRecord(
      visit.syncState === "local" ? { ...record, base: null } : record,
    );
  }
  for (const { id } of visits.flatMap((visit) => visit.photos)) {
    for (const size of ["full", "thumbnail"]) {
      photoFiles.paths.add(
        `${getPhotoDirectory(userId)}/${getPhotoFileName(id, size)}`,
      );
    }
  }
};
