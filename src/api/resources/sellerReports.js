import { SellerReport } from "../generated/schemas";

export const createSellerReportsApi = (sendRequest) => ({
  getSellerReport: ({ propertyId, signal }) =>
    sendRequest({
      url: `/properties/${propertyId}/seller-report`,
      signal,
      schema: SellerReport,
    }),
});
