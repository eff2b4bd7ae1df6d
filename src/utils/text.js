/** Counts Unicode code points, as the server's text limits do. */
export const countCodePoints = (text) => Array.from(text).length;

export const formatNumber = (number) => number.toLocaleString("en-US");

export const pluralizeNoun = (count, singular, plural = `${singular}s`) =>
  count === 1 ? singular : plural;

/** Returns "1 review" or "1,200 reviews". */
export const formatCount = (count, singular, plural) =>
  `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;

/** Joins the non-empty `details` into one line, as in "Bayline Realty · Jan 7". */
export const joinDetails = (...details) => details.filter(Boolean).join(" · ");

/** Keeps a short detail, such as "4 hours ago", on one line. */
export const preventWrapping = (text) => text.replaceAll(" ", "\u00A0");

/** Returns the first letter or digit of the first two words of `name` that have one. */
export const getInitials = (name) =>
  name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join("")
    .toUpperCase();

const ORDINAL_SUFFIXES = {
  1: "st",
  2: "nd",
  3: "rd",
  11: "th",
  12: "th",
  13: "th",
};

/** Returns "1st", "12th" or "23rd". */
export const formatOrdinal = (number) =>
  `${number}${ORDINAL_SUFFIXES[number % 100] ?? ORDINAL_SUFFIXES[number % 10] ?? "th"}`;
