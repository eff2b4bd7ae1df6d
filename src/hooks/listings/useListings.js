import { useQuery } from "@tanstack/react-query";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useReviewMutation } from "../reviews/useReviewMutations";
import { useApiMutation } from "../useApiMutation";
import { usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

export const usePropertyListing = (propertyId) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.listings, "property", propertyId],
    queryFn: ({ signal }) => api.getPropertyListing({ propertyId, signal }),
  });
};

export const useListings = () => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.listings, "own"],
    fetchPage: api.listListings,
  });
};

export const useUnansweredConcerns = ({ enabled = true } = {}) => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.listings, "concerns"],
    fetchPage: api.listUnansweredConcerns,
    enabled,
  });
};

export const useCreateClaim = () =>
  useApiMutation({
    mutationFn: useServices().api.createClaim,
    invalidatedScopes: [QUERY_SCOPES.listings],
  });

export const useReleaseClaim = () =>
  useReviewMutation(useServices().api.releaseClaim);

export const useAnswerConcern = () =>
  useReviewMutation(useServices().api.answerConcern);
