// The simulated device's state. It lives in localStorage, which the controls and the app share.
const STORAGE_KEY = "preview/deviceSettings";

const DEFAULT_SETTINGS = {
  isOffline: false,
  isCameraDenied: false,
  isLocationDenied: false,
  areMapTilesFailing: false,
  hasBaseMap: true,
  // Ashbury St, in the middle of the preview's street map.
  position: { lat: 37.76858, lng: -122.44662 },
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
