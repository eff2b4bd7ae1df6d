import { buildSellerReport } from "../factories/sellerReports";

export const createSellerReportRoutes = (data) => ({
  "GET /properties/:id/seller-report": () =>
    data.sellerReport ?? buildSellerReport(),
});
