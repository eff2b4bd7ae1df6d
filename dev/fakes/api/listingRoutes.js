import { buildListing } from "../factories/listings";
import { buildProperty } from "../factories/properties";

import { buildPage, findById, omitById } from "./responses";

const listUnansweredConcerns = (review) =>
  review.concerns
    .filter(({ answer, canAnswer }) => canAnswer && !answer)
    .map(({ id, text }) => ({
      id,
      text,
      reviewId: review.id,
      authorName: review.author.displayName,
      property: review.property,
      createdAt: review.createdAt,
    }));

export const createListingRoutes = (data) => {
  data.listings ??= [];

  return {
    "GET /listings": () => buildPage(data.listings),
    "GET /properties/:id/listing": ({ params }) => ({
      listingAgent: data.listingAgent ?? null,
      ownClaim:
        data.listings.find(({ property }) => property.id === params.id) ?? null,
    }),
    "POST /claims": ({ body }) => {
      const listing = buildListing({
        status: "pending",
        property: buildProperty({ id: body.propertyId }),
      });
      data.listings = [listing, ...data.listings];
      return listing;
    },
    "DELETE /claims/:id": ({ params }) => {
      data.listings = omitById(data.listings, params.id);
    },
    "GET /concerns/unanswered": () =>
      buildPage(data.reviews.flatMap(listUnansweredConcerns)),
    "POST /concerns/:id/answer": ({ params, body }) => {
      const review = data.reviews.find(({ concerns }) =>
        concerns.some(({ id }) => id === params.id),
      );
      Object.assign(findById(review.concerns, params.id), {
        answer: body.answer,
        answeredBy: data.user.displayName,
        answeredAt: new Date().toISOString(),
      });
      return review;
    },
  };
};
