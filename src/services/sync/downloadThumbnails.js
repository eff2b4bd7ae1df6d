import pLimit from "p-limit";

import { listPhotoIds, subtractPhotos } from "../visits/photoLists";
import { listPendingPhotos } from "../visits/visitRecord";

import { settleAll } from "./syncErrors";

const DOWNLOAD_CONCURRENCY = 4;

const listUploadedPhotos = (record) =>
  subtractPhotos(record.content.photos, listPendingPhotos(record));

/** Stores the thumbnails of photos that other devices took, so that they show offline. */
export const downloadThumbnails = ({
  visitStore,
  photoStore,
  isPassRequested,
}) => {
  const limitConcurrency = pLimit(DOWNLOAD_CONCURRENCY);
  const photoIds = listPhotoIds(
    visitStore.listRankedRecords().flatMap(listUploadedPhotos),
  );

  const downloadThumbnail = async (photoId) => {
    // A new edit matters more than a thumbnail, and the next pass resumes the downloads.
    if (!isPassRequested())
      await photoStore.loadUri({ photoId, size: "thumbnail" });
  };

  return settleAll(
    photoIds
      .filter((photoId) => !photoStore.getUri(photoId, "thumbnail"))
      .map((photoId) => limitConcurrency(downloadThumbnail, photoId)),
  );
};
