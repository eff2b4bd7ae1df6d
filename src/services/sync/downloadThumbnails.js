import pLimit from "p-limit";

import { listIds, subtractById } from "../../utils/lists";
import { listPendingPhotos } from "../visits/visitRecord";

const DOWNLOAD_CONCURRENCY = 4;

const listUploadedPhotos = (record) =>
  subtractById(record.content.photos, listPendingPhotos(record));

/** Stores the thumbnails of photos that other devices took, so that they show offline. */
export const downloadThumbnails = async ({
  visitStore,
  photoStore,
  isPassRequested,
}) => {
  const limitConcurrency = pLimit(DOWNLOAD_CONCURRENCY);
  const photoIds = listIds(
    visitStore.listRankedRecords().flatMap(listUploadedPhotos),
  );

  const downloadThumbnail = async (photoId) => {
    // A new edit matters more than a thumbnail, and the next pass resumes the downloads.
    if (!isPassRequested())
      await photoStore.loadUri({ photoId, size: "thumbnail" });
  };

  const downloads = photoIds
    .filter((photoId) => !photoStore.getUri(photoId, "thumbnail"))
    .map((photoId) => limitConcurrency(downloadThumbnail, photoId));
  // A failure is reported only when every download has ended, so that passes never overlap.
  await Promise.allSettled(downloads);
  await Promise.all(downloads);
};
