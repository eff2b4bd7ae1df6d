import { useQuery } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useServices } from "../useServices";

/** Returns the operator's address, or undefined until it has loaded. */
export const useContactEmail = () => {
  const { api } = useServices();
  const { data: contact } = useQuery({
    queryKey: [QUERY_SCOPES.account, "contact"],
    queryFn: api.getContact,
    staleTime: Infinity,
  });
  return contact?.email;
};
