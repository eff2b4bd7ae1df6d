import { useQuery } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

export const usePropertyReviews = (propertyId) => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.reviews, "property", propertyId],
    fetchPage: (page) => api.listPropertyReviews({ propertyId, ...page }),
  });
};

export const useOwnReviews = () => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.reviews, "own"],
    fetchPage: api.listOwnReviews,
  });
};

/** The user's review of `propertyId`, or null. */
export const useOwnPropertyReview = (propertyId) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.reviews, "own", propertyId],
    queryFn: ({ signal }) => api.listOwnReviews({ propertyId, signal }),
    select: ({ results }) => results[0] ?? null,
    // The editor copies this into its form once, so it must never start from a cached version.
    gcTime: 0,
  });
};

export const useReview = (reviewId) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.reviews, "detail", reviewId],
    queryFn: ({ signal }) => api.getReview({ reviewId, signal }),
  });
};
