import { useEffect, useEffectEvent, useState } from "react";

import { MAX_PHOTO_COUNT } from "../../constants/visits";
import { formatCount } from "../../utils/text";
import { showErrorToast, showToast } from "../../utils/toast";
import { useAdapters } from "../useServices";

const showLimitToast = (omittedCount) =>
  showToast(
    `A visit holds ${MAX_PHOTO_COUNT} photos, so ${formatCount(omittedCount, "was", "were")} left out.`,
    { icon: "alert-circle" },
  );

/** Passes photos from the system's camera and library to `importer`, a `usePhotoImporter`. */
export const usePhotoPicker = (form, { remainingCount, addPhoto }) => {
  const { photoPicker } = useAdapters();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const addPickedPhotos = async (pickUris) => {
    try {
      const uris = await pickUris();
      uris.slice(0, remainingCount).forEach((uri) => addPhoto(uri));
      // The file picker of older Android versions ignores the selection limit.
      if (uris.length > remainingCount)
        showLimitToast(uris.length - remainingCount);
    } catch {
      showErrorToast({ code: "photo_picker_failed" });
    } finally {
      form.setValue("isPickerOpen", false);
    }
  };

  // Android can kill the app behind the picker. `isPickerOpen` then survives in the draft.
  const openPicker = async (pickUris) => {
    form.setValue("isPickerOpen", true);
    await form.saveDraft();
    await addPickedPhotos(pickUris);
  };

  const recoverPendingPhotos = useEffectEvent(() => {
    if (form.getValues("isPickerOpen"))
      addPickedPhotos(photoPicker.getPendingUris);
  });
  useEffect(() => recoverPendingPhotos(), []);

  const openLibrary = () =>
    openPicker(() => photoPicker.pickFromLibrary(remainingCount));

  return {
    isCameraDenied,
    openLibrary,
    openSystemCamera: () => openPicker(photoPicker.pickFromCamera),
    /** Calls `onGranted` if the camera may be used, and opens the library if not. */
    requestCamera: async (onGranted) => {
      const isGranted = await photoPicker.requestCameraPermission();
      setIsCameraDenied(!isGranted);
      await (isGranted ? onGranted() : openLibrary());
    },
  };
};
