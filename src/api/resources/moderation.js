import { PaginatedAuthorBlockList } from "../generated/schemas";

export const createModerationApi = (sendRequest) => ({
  reportReview: ({ reviewId, reason }) =>
    sendRequest({
      method: "POST",
      url: `/reviews/${reviewId}/report`,
      data: { reason },
    }),

  blockAuthor: (reviewId) =>
    sendRequest({ method: "POST", url: `/reviews/${reviewId}/block` }),

  listBlocks: ({ cursor, signal }) =>
    sendRequest({
      url: "/blocks",
      params: { cursor },
      signal,
      schema: PaginatedAuthorBlockList,
    }),

  deleteBlock: (blockId) =>
    sendRequest({ method: "DELETE", url: `/blocks/${blockId}` }),
});
