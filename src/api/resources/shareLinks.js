import { PaginatedShareLinkList, ShareLink } from "../generated/schemas";

export const createShareLinksApi = (sendRequest) => ({
  listShareLinks: ({ signal, ...params }) =>
    sendRequest({
      url: "/shares",
      params,
      signal,
      schema: PaginatedShareLinkList,
    }),

  createShareLink: (data) =>
    sendRequest({ method: "POST", url: "/shares", data, schema: ShareLink }),

  revokeShareLink: (token) =>
    sendRequest({ method: "DELETE", url: `/shares/${token}` }),
});
