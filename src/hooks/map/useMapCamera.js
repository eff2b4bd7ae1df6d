import { useEffect, useEffectEvent, useState } from "react";
import { useWindowDimensions } from "react-native";
import { shallowEqual, useDispatch, useSelector } from "react-redux";

import { COUNTRY_CAMERA, ZOOM_LEVELS } from "../../constants/map";
import {
  preferencesChanged,
  selectPreferences,
} from "../../redux/preferencesSlice";
import { computeBoundingBox, isInBoundingBox } from "../../utils/map/geometry";

import { useUserPosition } from "./useUserPosition";

/**
 * `target` is where the app last sent the map, and `viewport` is where the user has left it. The
 * map starts at the phone's position, or else at the last search, or else on the whole country.
 */
export const useMapCamera = () => {
  const dispatch = useDispatch();
  const windowSize = useWindowDimensions();
  const { lastSearchPosition } = useSelector(selectPreferences);
  const positionState = useUserPosition();
  const [requestedCamera, setRequestedCamera] = useState(null);
  const [idleCamera, setIdleCamera] = useState(null);

  const { userPosition, requestPosition } = positionState;
  const target = requestedCamera ?? lastSearchPosition ?? COUNTRY_CAMERA;
  const viewport = idleCamera ?? target;
  const isUserInView =
    userPosition !== null &&
    isInBoundingBox(userPosition, computeBoundingBox(viewport, windowSize));

  const moveTo = ({ lat, lng }, zoom) => {
    setRequestedCamera({ lat, lng, zoom });
    setIdleCamera(null);
  };

  // The first position can take seconds, and must not undo a search made meanwhile.
  const handleFirstPosition = useEffectEvent((position) => {
    if (!requestedCamera) moveTo(position, ZOOM_LEVELS.street);
  });
  const requestFirstPosition = useEffectEvent(() =>
    requestPosition({ onSuccess: (position) => handleFirstPosition(position) }),
  );
  useEffect(() => requestFirstPosition(), []);

  return {
    ...positionState,
    target,
    viewport,
    isUserInView,
    /** The point that distances are measured from. */
    origin: isUserInView ? userPosition : viewport,
    moveTo,
    /** Shows `point` in the upper part of the screen, which a sheet leaves uncovered. */
    moveAboveSheet: (point) => {
      const zoom = Math.max(viewport.zoom, ZOOM_LEVELS.block);
      const { south } = computeBoundingBox(
        { ...point, zoom },
        { width: 0, height: windowSize.height / 2.5 },
      );
      moveTo({ lat: south, lng: point.lng }, zoom);
    },
    moveToSearchResult: ({ lat, lng }, zoom) => {
      moveTo({ lat, lng }, zoom);
      dispatch(preferencesChanged({ lastSearchPosition: { lat, lng, zoom } }));
    },
    // The map also comes to rest after each change of markers, without having moved.
    handleIdle: (camera) =>
      setIdleCamera((previous) =>
        shallowEqual(previous, camera) ? previous : camera,
      ),
  };
};
