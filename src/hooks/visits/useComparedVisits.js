import { useQueries } from "@tanstack/react-query";

import { buildPropertyQuery } from "../properties/useProperty";
import { useServices } from "../useServices";

import { useVisits } from "./useVisits";

/** Returns the visits with `visitIds` in rank order, with current public scores when online. */
export const useComparedVisits = (visitIds) => {
  const { api } = useServices();
  const visits = useVisits().filter(({ id }) => visitIds.includes(id));
  const propertyIds = [
    ...new Set(visits.map(({ property }) => property.id)),
  ].filter(Boolean);
  const queries = useQueries({
    queries: propertyIds.map((id) => buildPropertyQuery(api, id)),
  });

  return visits.map((visit) => ({
    ...visit,
    property:
      queries[propertyIds.indexOf(visit.property.id)]?.data ?? visit.property,
  }));
};
