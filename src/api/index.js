import { createAccountApi } from "./resources/account";
import { createAgentsApi } from "./resources/agents";
import { createAuthApi } from "./resources/auth";
import { createGeocodingApi } from "./resources/geocoding";
import { createListingsApi } from "./resources/listings";
import { createModerationApi } from "./resources/moderation";
import { createOpinionRequestsApi } from "./resources/opinionRequests";
import { createPartnershipApi } from "./resources/partnership";
import { createPropertiesApi } from "./resources/properties";
import { createReviewsApi } from "./resources/reviews";
import { createSellerReportsApi } from "./resources/sellerReports";
import { createShareLinksApi } from "./resources/shareLinks";
import { createVisitsApi } from "./resources/visits";

/** Every call to the server, bound to one `sendRequest`. */
export const createApi = (sendRequest) => ({
  ...createAccountApi(sendRequest),
  ...createAgentsApi(sendRequest),
  ...createAuthApi(sendRequest),
  ...createGeocodingApi(sendRequest),
  ...createListingsApi(sendRequest),
  ...createModerationApi(sendRequest),
  ...createOpinionRequestsApi(sendRequest),
  ...createPartnershipApi(sendRequest),
  ...createPropertiesApi(sendRequest),
  ...createReviewsApi(sendRequest),
  ...createSellerReportsApi(sendRequest),
  ...createShareLinksApi(sendRequest),
  ...createVisitsApi(sendRequest),
});
