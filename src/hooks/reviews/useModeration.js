import { QUERY_SCOPES } from "../../constants/queryScopes";
import { usePagedQuery } from "../usePagedQuery";
import { useServices } from "../useServices";

import { useReviewMutation } from "./useReviewMutations";

export const useReportReview = () =>
  useReviewMutation(useServices().api.reportReview);

export const useBlockAuthor = () =>
  useReviewMutation(useServices().api.blockAuthor);

export const useDeleteBlock = () =>
  useReviewMutation(useServices().api.deleteBlock);

export const useBlocks = () => {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.reviews, "blocks"],
    fetchPage: api.listBlocks,
  });
};
