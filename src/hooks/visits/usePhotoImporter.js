import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { MAX_PHOTO_COUNT } from "../../constants/visits";
import { showErrorToast, showToast } from "../../utils/toast";

import { useVisitActions } from "./useVisits";

/** Compresses and stores photos, then appends them to the `photos` of the visit `form`. */
export const usePhotoImporter = ({ control, getValues, setValue }) => {
  const { importPhoto } = useVisitActions();
  const photos = useWatch({ control, name: "photos" });
  const [importingCount, setImportingCount] = useState(0);

  // A photo that is still being compressed is in no draft, so leaving would lose it.
  usePreventRemove(importingCount > 0, () =>
    showToast("One moment. Your photos are still being added.", {
      icon: "image",
    }),
  );

  const addPhoto = async (uri, room = "") => {
    setImportingCount((count) => count + 1);
    try {
      const photo = await importPhoto(uri);
      setValue("photos", [...getValues("photos"), { ...photo, room }]);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setImportingCount((count) => count - 1);
    }
  };

  return {
    photos,
    importingCount,
    remainingCount: Math.max(
      0,
      MAX_PHOTO_COUNT - photos.length - importingCount,
    ),
    addPhoto,
  };
};
