import { ROOM_LABELS } from "../../constants/rooms";
import { findById, omitIds } from "../lists";

/** Returns the chosen cover if the visit still has it, else its first photo, if any. */
export const getCoverPhoto = ({ photos, coverPhotoId }) =>
  findById(photos, coverPhotoId) ?? photos[0];

export const orderCoverFirst = (visit) => {
  const coverPhoto = getCoverPhoto(visit);
  if (!coverPhoto) return [];
  return [coverPhoto, ...omitIds(visit.photos, [coverPhoto.id])];
};

/** Returns the photos of all `visits`, each visit's cover first, each with its `visitId`. */
export const listPhotos = (visits) =>
  visits.flatMap((visit) =>
    orderCoverFirst(visit).map((photo) => ({ ...photo, visitId: visit.id })),
  );

/** Returns an accessibility label such as "Photo 2, Kitchen, New range". */
export const describePhoto = ({ room, caption }, index) =>
  [`Photo ${index + 1}`, ROOM_LABELS[room], caption].filter(Boolean).join(", ");

/** Returns the `photos` and `coverPhotoId` of `visit` after one photo's details change. */
export const applyPhotoDetails = (
  visit,
  photoId,
  { room, caption, isCover },
) => ({
  photos: visit.photos.map((photo) =>
    photo.id === photoId ? { ...photo, room, caption } : photo,
  ),
  coverPhotoId: isCover ? photoId : visit.coverPhotoId,
});
