import * as z from "zod";

import { ERROR_MESSAGES } from "../../constants/errorMessages";
import {
  MAX_ADDRESS_LENGTH,
  MAX_UNIT_LENGTH,
} from "../../constants/properties";
import { normalizeUnit } from "../addresses";
import { createTextSchema } from "../validation";

// The server would drop these characters silently. The surrogate range covers most emoji.
const SYMBOL_PATTERN = /[<>{}[\]\ud800-\udfff]/;

export const addressSchema = z.object({
  address: createTextSchema({
    minLength: 1,
    maxLength: MAX_ADDRESS_LENGTH,
    tooShortMessage: "Enter the home's address.",
  })
    .refine((text) => /[a-z]/i.test(text), ERROR_MESSAGES.street_required)
    .refine(
      (text) => !SYMBOL_PATTERN.test(text),
      "Leave out symbols and emoji.",
    ),
  unit: createTextSchema({ maxLength: MAX_UNIT_LENGTH }).transform(
    normalizeUnit,
  ),
});
