import { formatFullAddress } from "../addresses";

// Ignores letter case, accents, and the apostrophes that iOS makes curly.
const normalizeText = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();

const getSearchableText = ({ property, note, photos }) =>
  [
    formatFullAddress(property),
    note,
    ...photos.map(({ caption }) => caption),
  ].join(" ");

/** Keeps the visits with `status` (null for any) that contain every word of `searchText`. */
export const filterVisits = (visits, { status, searchText }) => {
  const words = normalizeText(searchText)
    .split(/[\s,.]+/)
    .filter(Boolean);

  const hasEveryWord = (visit) => {
    const text = normalizeText(getSearchableText(visit));
    return words.every((word) => text.includes(word));
  };

  return visits
    .filter((visit) => status === null || visit.status === status)
    .filter((visit) => words.length === 0 || hasEveryWord(visit));
};
