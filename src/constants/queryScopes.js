/** The first element of every query key. A live update names the scope to refetch. */
export const QUERY_SCOPES = {
  account: "account",
  agents: "agents",
  feed: "feed",
  geocoding: "geocoding",
  listings: "listings",
  partnership: "partnership",
  photos: "photos",
  properties: "properties",
  requests: "requests",
  reviews: "reviews",
  shares: "shares",
};
