import { useMutation, useQueryClient } from "@tanstack/react-query";

import { showErrorToast } from "../utils/toast";

/**
 * A mutation that refetches the queries in `invalidatedScopes`. `mutate` shows a failure as a
 * toast; `mutateAsync` leaves it to the caller, which is usually `useValidatedForm`.
 */
export const useApiMutation = ({ invalidatedScopes = [], ...options }) => {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    ...options,
    onSettled: (_data, error) => {
      if (error?.code === "offline") return;
      invalidatedScopes.forEach((scope) =>
        queryClient.invalidateQueries({ queryKey: [scope] }),
      );
    },
  });

  return {
    ...mutation,
    mutate: (variables, callbacks) =>
      mutation.mutate(variables, { onError: showErrorToast, ...callbacks }),
  };
};
