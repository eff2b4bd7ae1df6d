import { GeoResultList } from "../generated/schemas";

export const createGeocodingApi = (sendRequest) => ({
  searchAddresses: ({ text, lat, lng }, signal) =>
    sendRequest({
      url: "/geo/search",
      params: { q: text, lat, lng },
      signal,
      schema: GeoResultList,
    }),

  reverseGeocode: ({ lat, lng }, signal) =>
    sendRequest({
      url: "/geo/reverse",
      params: { lat, lng },
      signal,
      schema: GeoResultList,
    }),
});
