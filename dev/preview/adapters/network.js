import { getDeviceSettings } from "../deviceSettings";

const CHANGE_EVENTS = ["online", "offline", "storage"];

export default {
  isOnline: () => navigator.onLine && !getDeviceSettings().isOffline,
  subscribe: (listener) => {
    CHANGE_EVENTS.forEach((name) => window.addEventListener(name, listener));
    return () =>
      CHANGE_EVENTS.forEach((name) =>
        window.removeEventListener(name, listener),
      );
  },
};
