import NetInfo from "@react-native-community/netinfo";

export const createNetwork = () => {
  // NetInfo's reachability check would contact a third party. Our own requests tell us as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while unknown, and an unknown connection is worth a try.
    isOnline = isConnected !== false;
    listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
