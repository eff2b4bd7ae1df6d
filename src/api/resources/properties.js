import {
  DuplicatePropertyList,
  MapContent,
  PaginatedPropertyList,
  Property,
  PropertyDetail,
} from "../generated/schemas";

export const createPropertiesApi = (sendRequest) => ({
  createProperty: ({ address, unit, lat, lng }, timeoutMs) =>
    sendRequest({
      method: "POST",
      url: "/properties",
      data: { address, unit, lat, lng },
      timeout: timeoutMs,
      schema: Property,
    }),

  getProperty: (propertyId, signal) =>
    sendRequest({
      url: `/properties/${propertyId}`,
      signal,
      schema: PropertyDetail,
    }),

  getMapContent: ({ west, south, east, north }, signal) =>
    sendRequest({
      url: "/properties",
      params: { bbox: [west, south, east, north].join(",") },
      signal,
      schema: MapContent,
    }),

  listNearbyProperties: ({ lat, lng, order, cursor, signal }) =>
    sendRequest({
      url: "/properties/nearby",
      params: { lat, lng, order, cursor },
      signal,
      schema: PaginatedPropertyList,
    }),

  listDuplicateProperties: ({ lat, lng }, signal) =>
    sendRequest({
      url: "/properties/duplicates",
      params: { lat, lng },
      signal,
      schema: DuplicatePropertyList,
    }),
});
