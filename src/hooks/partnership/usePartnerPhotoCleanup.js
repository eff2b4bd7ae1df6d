import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { listIds, subtractById } from "../../utils/lists";
import { listPhotos } from "../../utils/visits/photos";
import { useServices } from "../useServices";

import { usePartnership } from "./usePartnership";

/** Removes the downloaded files of a partner's photos as soon as they are no longer shared. */
export const usePartnerPhotoCleanup = () => {
  const { photoStore } = useServices().visits;
  const queryClient = useQueryClient();
  const previousPhotosRef = useRef([]);
  // Once a screen has loaded a partner, the query stays active, so an unlink reaches every screen.
  const { data } = usePartnership({
    enabled: (query) => Boolean(query.state.data?.partner),
  });

  useEffect(() => {
    const photos = listPhotos(data?.partnerVisits ?? []);
    const revokedIds = listIds(subtractById(previousPhotosRef.current, photos));
    previousPhotosRef.current = photos;

    revokedIds.forEach((photoId) =>
      queryClient.removeQueries({ queryKey: [QUERY_SCOPES.photos, photoId] }),
    );
    // A file that cannot be removed now is removed at the next launch.
    Promise.allSettled(revokedIds.map(photoStore.removePhoto));
  }, [data, photoStore, queryClient]);
};
