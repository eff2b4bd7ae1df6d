import {
  PaginatedPartnerVisitList,
  Partner,
  PartnerInvitation,
  Partnership,
} from "../generated/schemas";

export const createPartnershipApi = (sendRequest) => ({
  getPartnership: (signal) =>
    sendRequest({ url: "/partnership", schema: Partnership, signal }),

  endPartnership: () => sendRequest({ method: "DELETE", url: "/partnership" }),

  createInvitation: () =>
    sendRequest({
      method: "POST",
      url: "/partnership/invitation",
      schema: PartnerInvitation,
    }),

  cancelInvitation: () =>
    sendRequest({ method: "DELETE", url: "/partnership/invitation" }),

  previewInvitation: (code) =>
    sendRequest({
      method: "POST",
      url: "/partnership/invitation/preview",
      data: { code },
      schema: Partner,
    }),

  acceptInvitation: (code) =>
    sendRequest({
      method: "POST",
      url: "/partnership/invitation/accept",
      data: { code },
    }),

  listPartnerVisits: ({ cursor, signal }) =>
    sendRequest({
      url: "/partnership/visits",
      params: { cursor },
      schema: PaginatedPartnerVisitList,
      signal,
    }),

  revealPartnerScores: (propertyId) =>
    sendRequest({
      method: "POST",
      url: "/partnership/reveals",
      data: { propertyId },
    }),
});
