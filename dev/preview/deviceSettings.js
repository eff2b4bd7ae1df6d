// The simulated device's state. It lives in localStorage, which the controls and the app share.
const STORAGE_KEY = "preview/deviceSettings";

const DEFAULT_SETTINGS = {
  isOffline: false,
  isCameraDenied: false,
  isLocationDenied: false,
  areMapTilesFailing: false,
};

export const getDeviceSettings = () => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
});

export const updateDeviceSettings = (changes) =>
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getDeviceSettings(), ...changes }),
  );

export const subscribeToDeviceSettings = (listener) => {
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
};
