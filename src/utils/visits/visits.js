/** Returns the chosen cover if the visit still has it, else its first photo, if any. */
export const getCoverPhoto = ({ photos, coverPhotoId }) =>
  photos.find((photo) => photo.id === coverPhotoId) ?? photos[0];
