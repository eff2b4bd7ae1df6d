import { listReferencedPhotoIds } from "./visitRecord";

/**
 * Removes the files that no visit or draft refers to: all of them at launch, and afterwards those
 * of each photo that leaves a visit. A photo that is being imported is never a candidate.
 */
export const startPhotoCleanup = ({ visitStore, photoStore, draftStorage }) => {
  const getReferencedIds = () =>
    new Set(visitStore.listRecords().flatMap(listReferencedPhotoIds));

  const removeUnusedPhotos = async (candidateIds) => {
    try {
      // Drafts are read first, because saving moves a photo from a draft to a visit.
      const draftText = await draftStorage.readAllText();
      const referencedIds = getReferencedIds();
      const unusedIds = candidateIds.filter(
        (id) => !referencedIds.has(id) && !draftText.includes(id),
      );
      await Promise.all(unusedIds.map(photoStore.removePhoto));
    } catch {
      // The files stay, and the next launch tries again.
    }
  };

  let previousIds = getReferencedIds();
  visitStore.subscribe(() => {
    const currentIds = getReferencedIds();
    const releasedIds = [...previousIds].filter((id) => !currentIds.has(id));
    previousIds = currentIds;
    if (releasedIds.length > 0) removeUnusedPhotos(releasedIds);
  });

  // An unreadable record could refer to any file.
  if (!visitStore.hasUnreadableRecords)
    removeUnusedPhotos(photoStore.listPhotoIds());
};
