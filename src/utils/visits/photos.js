import { ROOM_LABELS } from "../../constants/rooms";

import { getCoverPhoto } from "./visits";

export const orderCoverFirst = (visit) => {
  const coverPhoto = getCoverPhoto(visit);
  if (!coverPhoto) return [];
  return [coverPhoto, ...visit.photos.filter(({ id }) => id !== coverPhoto.id)];
};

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

export const omitPhoto = (photos, photoId) =>
  photos.filter(({ id }) => id !== photoId);
