/** Returns "240 Central Ave #4". */
export const formatStreetLine = ({ address, unit }) =>
  unit ? `${address} #${unit}` : address;

/** Returns "San Francisco, CA 94117", without the parts that are unknown. */
export const formatLocality = ({ city, region, postcode }) => {
  const regionAndPostcode = [region, postcode].filter(Boolean).join(" ");
  return [city, regionAndPostcode].filter(Boolean).join(", ");
};

/** Returns "240 Central Ave #4, San Francisco, CA 94117". */
export const formatFullAddress = (property) =>
  [formatStreetLine(property), formatLocality(property)]
    .filter(Boolean)
    .join(", ");

const splitWords = (text) =>
  text
    .toLowerCase()
    .split(/[\s,.#]+/)
    .filter(Boolean);

const buildAddressKey = (address) =>
  splitWords(formatStreetLine(address)).join(" ");

/** Compares street lines and units, ignoring case and punctuation. */
export const isSameAddress = (first, second) =>
  buildAddressKey(first) === buildAddressKey(second);

/** Whether every word of `searchText` starts a word of the property's address. */
export const matchesAddress = (property, searchText) => {
  const words = splitWords(
    `${formatStreetLine(property)} ${formatLocality(property)}`,
  );
  return splitWords(searchText).every((prefix) =>
    words.some((word) => word.startsWith(prefix)),
  );
};

/** Returns "12" for "12 Oak" and "52-22" for "52-22 Van Loon St", but nothing for "3rd St". */
export const extractHouseNumber = (text) =>
  text.match(/^\d+(-\d+)?[a-z]?(?=\s+\S)/i)?.[0];

const UNIT_DESIGNATORS =
  /^((#|(apartment|apt|unit|suite|ste)(?![a-z]))[.:\s]*)+/i;

/** Returns "4B" for "#4b" or "Apt. 4B", since `formatStreetLine` adds its own "#". */
export const normalizeUnit = (text) =>
  text.trim().replace(UNIT_DESIGNATORS, "").toUpperCase();
