import { useState } from "react";

import {
  buildReviewContent,
  buildReviewFormValues,
  REVIEW_FORM_SCHEMA,
} from "../../utils/reviewForm";
import { useDraftForm } from "../useDraftForm";
import { useAdapters } from "../useServices";

import { useCreateReview, useUpdateReview } from "./useReviewMutations";

/** The form that edits `review`, or publishes the user's first review of `propertyId`. */
export const useReviewForm = ({ propertyId, review, onSaved, onError }) => {
  const { createId } = useAdapters();
  const createReview = useCreateReview();
  const updateReview = useUpdateReview();
  // The id is part of the draft, so a retry after a restart cannot publish twice.
  const [id] = useState(() => createId());

  return useDraftForm({
    draftKey: `review/${propertyId}`,
    schema: REVIEW_FORM_SCHEMA,
    defaultValues: { id, ...buildReviewFormValues(review) },
    onSubmit: async (values) => {
      const content = buildReviewContent(values, review);
      const savedReview = review
        ? await updateReview.mutateAsync({ id: review.id, ...content })
        : await createReview.mutateAsync({
            id: values.id,
            propertyId,
            ...content,
          });
      onSaved(savedReview);
    },
    onError,
  });
};
