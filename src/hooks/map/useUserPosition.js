import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import DeviceError from "../../services/DeviceError";
import { useAdapters } from "../useServices";

const readPosition = async (location) => {
  if (!(await location.requestPermission()))
    throw new DeviceError("location_denied", "Location permission is denied.");
  const position = await location.getPosition();
  if (!position)
    throw new DeviceError("location_unavailable", "No position is available.");
  return position;
};

/** Follows the phone's position while the screen is focused, once `requestPosition` has found it. */
export const useUserPosition = () => {
  const { location } = useAdapters();
  const [userPosition, setUserPosition] = useState(null);
  const isWatching = useIsFocused() && userPosition !== null;

  const { mutate, error } = useMutation({
    mutationFn: () => readPosition(location),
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
