import { useApiMutation } from "../useApiMutation";
import { useServices } from "../useServices";

/** Mails a code for `purpose`, "registration" or "password_reset", to the mutation's `email`. */
export const useRequestCode = (purpose) => {
  const { api } = useServices();
  return useApiMutation({
    mutationFn: (email) => api.requestCode({ email, purpose }),
  });
};
