import { useState } from "react";

const IDLE_STATE = { step: "idle" };

/**
 * The steps of adding a property: "positioning" a pin by moving the map, and then the address "form".
 * A long press skips the first step.
 */
export const usePropertyCreation = (camera) => {
  const [state, setState] = useState(IDLE_STATE);
  return {
    ...state,
    startPositioning: (address = "") =>
      setState({ step: "positioning", address }),
    openForm: (location) => {
      camera.moveAboveSheet(location);
      setState({ step: "form", location });
    },
    endCreation: () => setState(IDLE_STATE),
  };
};
