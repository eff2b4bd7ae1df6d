import { useQueryClient } from "@tanstack/react-query";

/** Returns a function that refetches every query of `scope`, for a screen that shows several. */
export const useScopeRefresh = (scope) => {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [scope] });
};
