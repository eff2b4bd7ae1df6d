import { act, screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";

export const getMapView = () => screen.getByLabelText("Street map");

/** Renders the Map tab, and waits until it has asked for the phone's position and its pins. */
export const renderMapScreen = async ({
  isLocationDenied = false,
  ...options
} = {}) => {
  const app = await renderApp({
    tab: "Map",
    beforeLaunch: ({ location }) =>
      location.requestPermission.mockResolvedValue(!isLocationDenied),
    ...options,
  });
  await act(() => jest.runOnlyPendingTimersAsync());
  return app;
};
