import {
  getDeviceSettings,
  subscribeToDeviceSettings,
} from "../deviceSettings";

export default {
  requestPermission: async () => !getDeviceSettings().isLocationDenied,
  getPosition: async () => getDeviceSettings().position,
  watchPosition: (listener) =>
    subscribeToDeviceSettings(() => listener(getDeviceSettings().position)),
  openSettings: () => {},
};
