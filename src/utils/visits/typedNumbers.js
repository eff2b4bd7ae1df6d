const MULTIPLIERS = {
  "": 1,
  k: 1e3,
  thousand: 1e3,
  m: 1e6,
  mm: 1e6,
  mil: 1e6,
  million: 1e6,
};

// A comma or space must separate groups of three digits, so "1,29" is never read as 129.
const AMOUNT_PATTERN = new RegExp(
  `^(\\d{1,3}(?:[, ]\\d{3})+|\\d+|(?=\\.\\d))(\\.\\d*)? ?(${Object.keys(MULTIPLIERS).join("|")})$`,
);

/** Reads lowercase `text` such as "1,290,000", "899k" or "1.29 million". Returns NaN otherwise. */
export const parseAmount = (text) => {
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) return NaN;
  const [, integerPart, decimalPart = "", suffix] = match;
  const number = Number(integerPart.replace(/\D/g, "") + decimalPart);
  return Math.round(number * MULTIPLIERS[suffix]);
};

const FRACTIONS = {
  "¼": 0.25,
  "1/4": 0.25,
  "½": 0.5,
  "1/2": 0.5,
  "¾": 0.75,
  "3/4": 0.75,
};

// A typed fraction needs a separator, because "11/2" has two readings.
const MIXED_NUMBER_PATTERN = /^(?:(\d+)(?:[ -]|(?=[¼½¾])))?([¼½¾]|\d\/\d)$/;

/** Reads `text` such as "2", "2.5", "2 1/2" or "2½". Returns NaN otherwise. */
export const parseCount = (text) => {
  if (/^\d*\.?\d+$/.test(text)) return Number(text);
  const match = MIXED_NUMBER_PATTERN.exec(text);
  if (!match) return NaN;
  const [, integerPart = 0, fraction] = match;
  return Number(integerPart) + FRACTIONS[fraction];
};
