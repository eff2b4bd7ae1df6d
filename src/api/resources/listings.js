import {
  Claim,
  PaginatedListingList,
  PaginatedUnansweredConcernList,
  PropertyListing,
  Review,
} from "../generated/schemas";

export const createListingsApi = (sendRequest) => ({
  getPropertyListing: ({ propertyId, signal }) =>
    sendRequest({
      url: `/properties/${propertyId}/listing`,
      signal,
      schema: PropertyListing,
    }),

  listListings: ({ cursor, signal }) =>
    sendRequest({
      url: "/listings",
      params: { cursor },
      signal,
      schema: PaginatedListingList,
    }),

  createClaim: (propertyId) =>
    sendRequest({
      method: "POST",
      url: "/claims",
      data: { propertyId },
      schema: Claim,
    }),

  releaseClaim: (claimId) =>
    sendRequest({ method: "DELETE", url: `/claims/${claimId}` }),

  listUnansweredConcerns: ({ cursor, signal }) =>
    sendRequest({
      url: "/concerns/unanswered",
      params: { cursor },
      signal,
      schema: PaginatedUnansweredConcernList,
    }),

  answerConcern: ({ concernId, answer }) =>
    sendRequest({
      method: "POST",
      url: `/concerns/${concernId}/answer`,
      data: { answer },
      schema: Review,
    }),
});
