import * as z from "zod";

import { countCodePoints, formatNumber } from "./text";

/** A trimmed text field whose limits count code points. `tooShortMessage` covers empty text. */
export const createTextSchema = ({
  minLength = 0,
  maxLength,
  tooShortMessage,
}) =>
  z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) >= minLength, tooShortMessage)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Keep this to ${formatNumber(maxLength)} characters or fewer.`,
    );
