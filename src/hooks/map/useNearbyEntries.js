import { QUERY_SCOPES } from "../../constants/queryScopes";
import { listNearbyEntries } from "../../utils/map/nearbyEntries";
import { usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";
import { useVisits } from "../visits/useVisits";

/** A paged query whose `data` holds entries. If it fails, the user's own properties remain. */
export const useNearbyEntries = ({ origin, order, filter }) => {
  const { api } = useServices();
  const visits = useVisits();
  const { lat, lng } = origin;
  const query = usePagedQuery({
    queryKey: [QUERY_SCOPES.properties, "nearby", lat, lng, order],
    fetchPage: (page) => api.listNearbyProperties({ lat, lng, order, ...page }),
  });

  const { data: publicProperties, hasNextPage } = query;
  const entries = listNearbyEntries({
    publicProperties,
    hasNextPage,
    visits,
    origin,
    order,
    filter,
  });
  if (filter === "visited")
    return { ...query, data: entries, hasNextPage: false };
  const hasRows = query.isError ? entries.length > 0 : query.isSuccess;
  return { ...query, data: hasRows ? entries : undefined };
};
