export const listPhotoIds = (photos) => photos.map((photo) => photo.id);

export const findPhoto = (photos, photoId) =>
  photos.find((photo) => photo.id === photoId);

export const omitPhotos = (photos, photoIds) =>
  photos.filter((photo) => !photoIds.includes(photo.id));

/** Returns the `photos` that `otherPhotos` lacks. */
export const subtractPhotos = (photos, otherPhotos) =>
  omitPhotos(photos, listPhotoIds(otherPhotos));

export const removePhotos = (content, photoIds) => ({
  ...content,
  photos: omitPhotos(content.photos, photoIds),
});
