import { buildProperty } from "../factories/properties";
import { buildConcern, buildOwnReview } from "../factories/reviews";

import { buildPage, findById, omitById } from "./responses";

export const createReviewRoutes = (data) => {
  data.reviews ??= [];
  data.blocks ??= [];

  const listPropertyReviews = (propertyId) =>
    data.reviews.filter(({ property }) => property.id === propertyId);

  return {
    "GET /properties/:id/reviews": ({ params }) =>
      buildPage(listPropertyReviews(params.id)),
    "GET /account/reviews": ({ query: { propertyId } }) => {
      const reviews = propertyId
        ? listPropertyReviews(propertyId)
        : data.reviews;
      return buildPage(reviews.filter(({ isOwn }) => isOwn));
    },
    "GET /reviews/:id": ({ params }) => findById(data.reviews, params.id),
    "POST /reviews": ({ body: { propertyId, concerns, ...fields } }) => {
      const review = buildOwnReview({
        ...fields,
        property: buildProperty({ id: propertyId }),
        concerns: concerns.map(buildConcern),
      });
      data.reviews = [review, ...data.reviews];
      return review;
    },
    "PUT /reviews/:id": ({ params, body }) =>
      Object.assign(findById(data.reviews, params.id), body, {
        concerns: body.concerns.map(buildConcern),
      }),
    "DELETE /reviews/:id": ({ params }) => {
      data.reviews = omitById(data.reviews, params.id);
    },
    "POST /reviews/:id/read": () => {},
    "POST /reviews/:id/report": () => {},
    "POST /reviews/:id/block": () => {},
    "GET /blocks": () => buildPage(data.blocks),
    "DELETE /blocks/:id": ({ params }) => {
      data.blocks = omitById(data.blocks, params.id);
    },
  };
};
