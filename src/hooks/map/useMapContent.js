import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { computeBoundingBox, isInBoundingBox } from "../../utils/map/geometry";
import { filterEntries, mergeEntries } from "../../utils/map/propertyEntries";
import { useServices } from "../useServices";
import { useVisits } from "../visits/useVisits";

// Loading beyond the screen's edges lets a short pan reveal pins at once.
const OVERSCAN_FACTOR = 1.5;

const selectContent = ({
  publicContent,
  markedProperty,
  visits,
  bbox,
  filter,
}) => {
  const { pins = [], clusters = [] } = publicContent ?? {};
  const entries = mergeEntries({
    publicProperties: markedProperty ? [markedProperty, ...pins] : pins,
    visits,
    isCovered: (property) =>
      publicContent?.clusters.length === 0 &&
      isInBoundingBox(property, publicContent.bbox),
  });
  return {
    entries: filterEntries(entries, filter).filter(({ property }) =>
      isInBoundingBox(property, bbox),
    ),
    clusters: filter === "visited" ? [] : clusters,
  };
};

/**
 * Returns the `entries` and `clusters` around `viewport`, and the `query` for the public ones.
 * `markProperty` gives one property a pin even if it has no review or visit.
 */
export const useMapContent = (viewport, filter) => {
  const { api } = useServices();
  const { width, height } = useWindowDimensions();
  const visits = useVisits();
  const [markedProperty, setMarkedProperty] = useState(null);
  const bbox = useMemo(
    () =>
      computeBoundingBox(viewport, {
        width: width * OVERSCAN_FACTOR,
        height: height * OVERSCAN_FACTOR,
      }),
    [viewport, width, height],
  );
  const query = useQuery({
    queryKey: [QUERY_SCOPES.properties, "map", bbox],
    queryFn: async ({ signal }) => ({
      ...(await api.getMapContent(bbox, signal)),
      bbox,
    }),
  });

  // Unlike `keepPreviousData`, this also keeps the pins after a failed request.
  const [publicContent, setPublicContent] = useState(query.data);
  if (query.data && query.data !== publicContent) setPublicContent(query.data);

  const content = useMemo(
    () =>
      selectContent({ publicContent, markedProperty, visits, bbox, filter }),
    [publicContent, markedProperty, visits, bbox, filter],
  );
  return {
    ...content,
    query,
    markProperty: setMarkedProperty,
    hasSettled: publicContent !== undefined || query.isError,
  };
};
