import { useQueries } from "@tanstack/react-query";

import { DUPLICATE_RADIUS_METERS } from "../../constants/properties";
import { QUERY_SCOPES } from "../../constants/queryScopes";
import { computeDistanceMeters } from "../../utils/map/geometry";
import {
  mergeEntries,
  sortEntriesByDistance,
} from "../../utils/map/propertyEntries";
import { useServices } from "../useServices";
import { useVisits } from "../visits/useVisits";

/** Returns the reviewed or visited properties at any of `points`, nearest to the first one first. */
export const useDuplicateEntries = (points) => {
  const { api } = useServices();
  const queries = useQueries({
    queries: points.map(({ lat, lng }) => ({
      queryKey: [QUERY_SCOPES.properties, "duplicates", lat, lng],
      queryFn: ({ signal }) =>
        api.listDuplicateProperties({ lat, lng }, signal),
    })),
  });
  const visits = useVisits().filter(({ property }) =>
    points.some(
      (point) =>
        computeDistanceMeters(point, property) <= DUPLICATE_RADIUS_METERS,
    ),
  );

  const publicProperties = queries.flatMap(({ data }) => data?.results ?? []);
  return sortEntriesByDistance(
    mergeEntries({ publicProperties, visits }),
    points[0],
  );
};
