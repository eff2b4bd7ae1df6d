import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useAdapters } from "../useServices";

const createLocationError = (code) =>
  Object.assign(new Error(`No position: ${code}.`), { code });

/** Follows the phone's position while the screen is focused, once `requestPosition` has found it. */
export const useUserPosition = () => {
  const { location } = useAdapters();
  const [userPosition, setUserPosition] = useState(null);
  const isWatching = useIsFocused() && userPosition !== null;

  const { mutate, error } = useMutation({
    mutationFn: async () => {
      if (!(await location.requestPermission()))
        throw createLocationError("location_denied");
      const position = await location.getPosition();
      if (!position) throw createLocationError("location_unavailable");
      return position;
    },
    onSettled: (position) => setUserPosition(position ?? null),
  });

  useEffect(
    () => (isWatching ? location.watchPosition(setUserPosition) : undefined),
    [isWatching, location],
  );

  return {
    userPosition,
    locationError: error,
    /** Only the latest call's `onSuccess(position)` or `onError(error)` runs. */
    requestPosition: (callbacks) => mutate(undefined, callbacks),
  };
};
