import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { startLiveUpdates } from "../services/liveUpdates";

import { useServices } from "./useServices";

/** While a user is signed in, refetches whatever the server reports as changed. */
export const useLiveUpdates = () => {
  const { adapters, getAccessToken, visits } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!getAccessToken) return undefined;

    const handleEvent = (type) => {
      const mayHaveMissedEvents = type === "ready";
      if (mayHaveMissedEvents || type === "visits") visits.requestSync();
      if (mayHaveMissedEvents)
        queryClient.invalidateQueries({}, { cancelRefetch: false });
      else queryClient.invalidateQueries({ queryKey: [type] });
    };
    return startLiveUpdates({ adapters, getAccessToken, onEvent: handleEvent });
  }, [adapters, getAccessToken, queryClient, visits]);
};
