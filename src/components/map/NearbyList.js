import { useState } from "react";

import { useNearbyEntries } from "../../hooks/map/useNearbyEntries";
import { useOpenEntry } from "../../hooks/properties/useOpenEntry";
import {
  computeDistanceMeters,
  formatDistance,
  METERS_PER_MILE,
} from "../../utils/map/geometry";
import { joinDetails } from "../../utils/text";
import EmptyState from "../feedback/EmptyState";
import PagedList from "../layout/PagedList";
import ThumbnailListSkeleton from "../photos/ThumbnailListSkeleton";
import EntryRow from "../properties/EntryRow";

import NearbyListHeader from "./NearbyListHeader";

// A user who walks with the list open must not see it reload at every step.
const MIN_ORIGIN_SHIFT_METERS = 100;

const MAX_NEARBY_DISTANCE_METERS = 25 * METERS_PER_MILE;

const NearbyList = ({ origin, filter, hasMapFailed, onAddPress }) => {
  const [order, setOrder] = useState("distance");
  const [listOrigin, setListOrigin] = useState(origin);
  if (computeDistanceMeters(listOrigin, origin) > MIN_ORIGIN_SHIFT_METERS)
    setListOrigin(origin);

  const query = useNearbyEntries({ origin: listOrigin, order, filter });
  const openEntry = useOpenEntry();
  const isIncomplete =
    query.isError && query.error.code !== "offline" && Boolean(query.data);

  const getDistance = ({ property }) =>
    computeDistanceMeters(listOrigin, property);
  const [firstEntry] = query.data ?? [];
  const isAreaEmpty =
    filter === "all" &&
    query.isSuccess &&
    firstEntry !== undefined &&
    getDistance(firstEntry) > MAX_NEARBY_DISTANCE_METERS;

  const renderEntry = (entry) => (
    <EntryRow
      entry={entry}
      detail={joinDetails(
        formatDistance(getDistance(entry)),
        entry.property.city,
      )}
      onPress={openEntry}
    />
  );

  return (
    <PagedList
      // Each order and filter starts at its first row.
      key={`${order}/${filter}`}
      query={query}
      keyExtractor={(entry) => entry.key}
      renderItem={renderEntry}
      header={
        <NearbyListHeader
          order={order}
          hasMapFailed={hasMapFailed}
          isIncomplete={isIncomplete}
          isAreaEmpty={isAreaEmpty}
          onOrderChange={setOrder}
          onRetry={() => query.refetch()}
          onAddPress={onAddPress}
        />
      }
      skeleton={<ThumbnailListSkeleton />}
      emptyState={
        <EmptyState
          icon="map-pin"
          title={filter === "visited" ? "No visits yet" : "No homes here yet"}
          message="Homes appear here once they have a review or a visit of yours."
          action={{
            label: "Add a home",
            variant: "secondary",
            onPress: onAddPress,
          }}
        />
      }
    />
  );
};

export default NearbyList;
