import { useQuery } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useServices } from "../useServices";

/**
 * Returns the `uri` of a photo's file on this phone, downloading the file if needed. Until a full
 * photo has arrived, it is the thumbnail's.
 */
export const usePhotoUri = ({ id: photoId, url }, size) => {
  const { photoStore } = useServices().visits;
  const { data, isError } = useQuery({
    queryKey: [QUERY_SCOPES.photos, photoId, size],
    queryFn: () => photoStore.loadUri({ photoId, size, url }),
    enabled: !photoStore.getUri(photoId, size),
  });
  const uri =
    data ??
    photoStore.getUri(photoId, size) ??
    photoStore.getUri(photoId, "thumbnail");
  return { uri, isUnavailable: isError && !uri };
};
