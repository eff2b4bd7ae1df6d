import { useSyncExternalStore } from "react";

import { useAdapters } from "./useServices";

export const useIsOnline = () => {
  const { network } = useAdapters();
  return useSyncExternalStore(network.subscribe, network.isOnline);
};
