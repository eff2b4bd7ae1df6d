// Converts between a visit's `listingAttributes` and the text of their form fields.
import * as z from "zod";

import { formatNumber } from "../text";

import { formatPrice } from "./listingAttributes";
import { parseAmount, parseCount } from "./typedNumbers";

const MAX_URL_LENGTH = 2000;
const APPROXIMATION_PATTERN = /^(~|≈|about|around|approx\.?) ?/;
const WEB_URL_PATTERN =
  /^https?:\/\/([a-z\d]+(-+[a-z\d]+)*\.)+[a-z]{2,}([/?#]\S*)?$/i;

/** Empty text is null. Other text loses `unitPattern`, then passes `parse` and `numberSchema`. */
const createNumberField = ({ unitPattern, parse, numberSchema }) =>
  z
    .string()
    .trim()
    .toLowerCase()
    .transform((text) =>
      text
        ? parse(
            text
              .replace(/\s+/g, " ")
              .replace(APPROXIMATION_PATTERN, "")
              .replace(unitPattern, "")
              .trim(),
          )
        : null,
    )
    .pipe(numberSchema.nullable());

// Listing apps share a sentence that contains the link, and people omit the scheme.
const extractUrl = (text) =>
  /https?:\/\/\S+/i
    .exec(text)?.[0]
    .replace(/^https?/i, (scheme) => scheme.toLowerCase()) ?? `https://${text}`;

export const listingFieldsSchema = z.object({
  price: createNumberField({
    unitPattern: /^(us)?\$|^usd|(\$|usd|dollars)$/g,
    parse: parseAmount,
    numberSchema: z
      .number("Enter one price, like 899k, 1.29m or 1,290,000.")
      .min(1000, "Thousands or millions? Add k or m, like 899k or 1.29m.")
      .max(1_000_000_000, "That's over $1 billion. Check the zeros."),
  }),
  bedroomCount: createNumberField({
    unitPattern: /(bedroom|bed|bdrm|bd|br)s?$/,
    parse: (text) => (text === "studio" ? 0 : parseCount(text)),
    numberSchema: z
      .number("Enter one number, or 0 for a studio.")
      .int("Use a whole number.")
      .max(99, "Enter 99 or fewer."),
  }),
  bathroomCount: createNumberField({
    unitPattern: /(bathroom|bath|ba)s?$/,
    parse: parseCount,
    numberSchema: z
      .number("Enter one number, like 2 or 2.5.")
      // Some listings write 2.1 for two full baths and one half bath.
      .multipleOf(0.25, "Count a half bath as .5, like 2.5.")
      .max(99, "Enter 99 or fewer."),
  }),
  squareFeet: createNumberField({
    unitPattern: /((square|sq\.?) ?(feet|foot|ft\.?)|sf|ft2|ft²)$/,
    parse: parseAmount,
    numberSchema: z
      .number("Enter square feet, like 1,600.")
      .min(50, "That's under 50 sq ft. Try 1,600 or 1.6k.")
      .max(1_000_000, "That's too large. Enter square feet."),
  }),
  monthlyHoaDues: createNumberField({
    unitPattern: /^\$|(\/|per|a)? ?(monthly|month|mo\.?)$/g,
    parse: (text) => (text === "none" ? 0 : parseAmount(text)),
    numberSchema: z
      .number("Enter one month's dues, like 450.")
      .max(100_000, "That's over $100,000 a month."),
  }),
  url: z
    .string()
    .trim()
    .transform((text) => (text ? extractUrl(text) : ""))
    .refine((url) => url.length <= MAX_URL_LENGTH, "This link is too long.")
    .refine(
      (url) => url === "" || WEB_URL_PATTERN.test(url),
      "Enter a web link, like example.com/listing.",
    ),
});

const formatField = (value, format = formatNumber) =>
  value === null ? "" : format(value);

/** The inverse of `listingFieldsSchema`. */
export const formatListingFields = (attributes) => ({
  price: formatField(attributes.price, formatPrice),
  bedroomCount: formatField(attributes.bedroomCount),
  bathroomCount: formatField(attributes.bathroomCount),
  squareFeet: formatField(attributes.squareFeet),
  monthlyHoaDues: formatField(attributes.monthlyHoaDues, formatPrice),
  url: attributes.url,
});

/** Reads `fields` while they are being typed. A field that is invalid so far is null. */
export const parseValidListingFields = (fields) =>
  Object.fromEntries(
    Object.entries(listingFieldsSchema.shape).map(([name, schema]) => [
      name,
      schema.safeParse(fields[name]).data ?? null,
    ]),
  );
