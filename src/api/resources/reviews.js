import { PaginatedReviewList, Review } from "../generated/schemas";

export const createReviewsApi = (sendRequest) => ({
  listPropertyReviews: ({ propertyId, cursor, signal }) =>
    sendRequest({
      url: `/properties/${propertyId}/reviews`,
      params: { cursor },
      signal,
      schema: PaginatedReviewList,
    }),

  listOwnReviews: ({ propertyId, cursor, signal }) =>
    sendRequest({
      url: "/account/reviews",
      params: { propertyId, cursor },
      signal,
      schema: PaginatedReviewList,
    }),

  getReview: ({ reviewId, signal }) =>
    sendRequest({ url: `/reviews/${reviewId}`, signal, schema: Review }),

  createReview: (review) =>
    sendRequest({
      method: "POST",
      url: "/reviews",
      data: review,
      schema: Review,
    }),

  updateReview: ({ id, ...content }) =>
    sendRequest({
      method: "PUT",
      url: `/reviews/${id}`,
      data: content,
      schema: Review,
    }),

  deleteReview: (reviewId) =>
    sendRequest({ method: "DELETE", url: `/reviews/${reviewId}` }),

  recordRead: (reviewId) =>
    sendRequest({ method: "POST", url: `/reviews/${reviewId}/read` }),
});
