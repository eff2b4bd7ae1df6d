import { createAgentsApi } from "./resources/agents";
import { createAuthApi } from "./resources/auth";
import { createGeocodingApi } from "./resources/geocoding";
import { createPropertiesApi } from "./resources/properties";
import { createShareLinksApi } from "./resources/shareLinks";
import { createListingsApi } from "./resources/listings";
import { createModerationApi } from "./resources/moderation";
import { createReviewsApi } from "./resources/reviews";

/** Every call to the server, bound to one `sendRequest`. */
export const createApi = (sendRequest) => ({
  ...createAgentsApi(sendRequest),
  ...createAuthApi(sendRequest),
  ...createGeocodingApi(sendRequest),
  ...createPropertiesApi(sendRequest),
  ...createShareLinksApi(sendRequest),
  ...createListingsApi(sendRequest),
  ...createModerationApi(sendRequest),
  ...createReviewsApi(sendRequest),
});
