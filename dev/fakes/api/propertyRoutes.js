import { buildProperty } from "../factories/properties";

import { buildPage, findById } from "./responses";

export const createPropertyRoutes = (data) => {
  const listProperties = () => [
    ...(data.properties ?? []),
    ...(data.reviews ?? []).map((review) => review.property),
    ...(data.visits ?? []).map((visit) => visit.property),
  ];
  const listReviewedProperties = () =>
    (data.properties ?? []).filter(({ reviewCount }) => reviewCount > 0);

  return {
    "POST /properties": ({ body }) => {
      const property = buildProperty(body);
      data.properties = [...(data.properties ?? []), property];
      return property;
    },
    "GET /properties": () => ({
      pins: listReviewedProperties(),
      clusters: data.clusters ?? [],
    }),
    "GET /properties/nearby": () => buildPage(listReviewedProperties()),
    "GET /properties/duplicates": () => ({
      results: data.duplicateProperties ?? [],
    }),
    "GET /properties/:id": ({ params }) => ({
      categoryAverages: null,
      publicRank: null,
      ...findById(listProperties(), params.id),
    }),
    "GET /geo/search": () => ({ results: data.geoResults ?? [] }),
    "GET /geo/reverse": () => ({ results: data.geoResults ?? [] }),
  };
};
