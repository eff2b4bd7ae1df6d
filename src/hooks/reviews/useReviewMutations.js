import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { REVIEW_DEPENDENT_SCOPES } from "../../constants/reviews";
import { useApiMutation } from "../useApiMutation";
import { useServices } from "../useServices";

/** A mutation that changes which reviews the user sees, or what they say. */
export const useReviewMutation = (mutationFn) =>
  useApiMutation({ mutationFn, invalidatedScopes: REVIEW_DEPENDENT_SCOPES });

export const useCreateReview = () =>
  useReviewMutation(useServices().api.createReview);

export const useUpdateReview = () =>
  useReviewMutation(useServices().api.updateReview);

export const useDeleteReview = () =>
  useReviewMutation(useServices().api.deleteReview);

/** Counts one read of `reviewId`. A failure is not shown, since the reader cannot act on it. */
export const useRecordRead = (reviewId) => {
  const { mutate: recordRead } = useMutation({
    mutationFn: useServices().api.recordRead,
  });
  useEffect(() => recordRead(reviewId), [recordRead, reviewId]);
};
