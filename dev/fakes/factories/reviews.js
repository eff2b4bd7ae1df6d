import { randomUUID } from "node:crypto";

import { buildProperty } from "./properties";

export const buildAgentByline = (overrides) => ({
  id: randomUUID(),
  displayName: "Dana Reyes",
  brokerage: "Bayline Realty",
  verified: true,
  ...overrides,
});

export const buildReviewAuthor = (overrides) => ({
  displayName: "Dana Reyes",
  isGuest: false,
  isDeleted: false,
  isListingAgent: false,
  agent: buildAgentByline(),
  ...overrides,
});

export const buildConcern = (overrides) => ({
  id: randomUUID(),
  text: "One bathroom, upstairs",
  answer: null,
  answeredBy: null,
  answeredAt: null,
  canAnswer: false,
  ...overrides,
});

export const buildAnsweredConcern = (overrides) =>
  buildConcern({
    text: "Roof looks near its end",
    answer: "The rear slope was replaced in 2022.",
    answeredBy: "Marcus Hale",
    answeredAt: "2027-01-08T12:00:00Z",
    ...overrides,
  });

export const buildReview = (overrides) => ({
  id: randomUUID(),
  property: buildProperty(),
  author: buildReviewAuthor(),
  authorRole: "agent",
  scores: { layout: 5, condition: 3, light: 5, location: 5, value: 4 },
  computedScore: 4.4,
  positives: ["South-facing living room"],
  concerns: [],
  body: "The best light on the block and a plan that works for daily life.",
  readCount: null,
  isOwn: false,
  status: "published",
  isRemoved: false,
  createdAt: "2027-01-07T12:00:00Z",
  editedAt: null,
  ...overrides,
});

export const buildOwnReview = (overrides) =>
  buildReview({ isOwn: true, readCount: 0, ...overrides });

export const buildBlock = (overrides) => ({
  id: randomUUID(),
  authorName: "Jordan Lee",
  createdAt: "2027-01-05T12:00:00Z",
  ...overrides,
});
