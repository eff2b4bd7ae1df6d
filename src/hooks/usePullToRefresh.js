import { useState } from "react";

/** Returns RefreshControl props. Only a pull shows the spinner, not a background refetch. */
export const usePullToRefresh = (refresh) => {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };

  return { refreshing, onRefresh };
};
