import * as z from "zod";

import {
  MAX_BODY_LENGTH,
  MAX_ITEM_LENGTH,
  MIN_BODY_LENGTH,
} from "../constants/reviews";
import { EMPTY_SCORES } from "../constants/scores";

import { createTextSchema } from "./validation";

const ITEM_LIST_SCHEMA = z.array(
  z.object({ text: createTextSchema({ maxLength: MAX_ITEM_LENGTH }) }),
);

export const REVIEW_FORM_SCHEMA = z.object({
  id: z.string(),
  scores: z.record(z.string(), z.number("Choose a score.")),
  positives: ITEM_LIST_SCHEMA,
  concerns: ITEM_LIST_SCHEMA,
  body: createTextSchema({
    minLength: MIN_BODY_LENGTH,
    maxLength: MAX_BODY_LENGTH,
    tooShortMessage: `Write at least ${MIN_BODY_LENGTH} characters.`,
  }),
});

const buildItems = (texts) => texts.map((text) => ({ text }));

const listTexts = (items) => items.map(({ text }) => text).filter(Boolean);

/** An answered concern is fixed, so the form leaves it out of its values. */
export const listAnsweredConcerns = (review) =>
  review?.concerns.filter(({ answer }) => answer) ?? [];

/** Returns the form values for `review`, or for a new review if it is null. */
export const buildReviewFormValues = (review) => {
  if (!review) {
    return {
      scores: EMPTY_SCORES,
      positives: buildItems([""]),
      concerns: buildItems([""]),
      body: "",
    };
  }
  const unansweredConcerns = review.concerns.filter(({ answer }) => !answer);
  return {
    scores: review.scores,
    positives: buildItems(review.positives),
    concerns: buildItems(listTexts(unansweredConcerns)),
    body: review.body,
  };
};

/** Returns the request fields: `values` without blank items, plus `review`'s answered concerns. */
export const buildReviewContent = (values, review) => {
  const answeredTexts = listTexts(listAnsweredConcerns(review));
  // A draft can hold a concern that has been answered since.
  const unansweredTexts = listTexts(values.concerns).filter(
    (text) => !answeredTexts.includes(text),
  );
  return {
    scores: values.scores,
    positives: listTexts(values.positives),
    concerns: buildItems([...answeredTexts, ...unansweredTexts]),
    body: values.body,
  };
};
