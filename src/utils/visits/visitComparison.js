import { ROOM_LABELS } from "../../constants/rooms";
import { SCORE_CATEGORIES } from "../../constants/scores";
import { formatScore } from "../scores";
import { formatNumber } from "../text";

import { computePricePerSquareFoot, formatPrice } from "./listingAttributes";

const createAttributeReader = (key) => (visit) => visit.listingAttributes[key];

const COST_DEFAULTS = {
  formatValue: formatPrice,
  selectBest: Math.min,
  missingText: "Not noted",
};
const SIZE_DEFAULTS = {
  formatValue: formatNumber,
  selectBest: Math.max,
  missingText: "Not noted",
};

const CRITERIA = [
  {
    ...COST_DEFAULTS,
    label: "Price",
    getValue: createAttributeReader("price"),
  },
  {
    ...COST_DEFAULTS,
    label: "Per sq ft",
    getValue: (visit) => computePricePerSquareFoot(visit.listingAttributes),
  },
  ...SCORE_CATEGORIES.map(({ key, label }) => ({
    label,
    getValue: (visit) => visit.scores[key],
    formatValue: String,
    selectBest: Math.max,
    missingText: "Not scored",
    hasMeter: true,
  })),
  {
    label: "Public score",
    getValue: (visit) => visit.property.avgScore,
    formatValue: formatScore,
    selectBest: Math.max,
    missingText: "No reviews",
  },
  {
    ...SIZE_DEFAULTS,
    label: "Beds",
    getValue: createAttributeReader("bedroomCount"),
  },
  {
    ...SIZE_DEFAULTS,
    label: "Baths",
    getValue: createAttributeReader("bathroomCount"),
  },
  {
    ...SIZE_DEFAULTS,
    label: "Square feet",
    getValue: createAttributeReader("squareFeet"),
  },
  {
    ...COST_DEFAULTS,
    label: "HOA per month",
    getValue: createAttributeReader("monthlyHoaDues"),
  },
];

const buildRow = (
  { label, getValue, formatValue, selectBest, missingText, hasMeter },
  visits,
) => {
  const values = visits.map(getValue);
  const distinctValues = new Set(values.filter((value) => value !== null));
  const bestValue =
    distinctValues.size > 1 ? selectBest(...distinctValues) : undefined;
  const cells = values.map((value) => ({
    value,
    text: value === null ? missingText : formatValue(value),
    isBest: value === bestValue,
  }));
  return { label, hasMeter, cells };
};

/** Returns a row for each criterion that any visit has. Where all values tie, none is best. */
export const buildComparisonRows = (visits) =>
  CRITERIA.map((criterion) => buildRow(criterion, visits)).filter(({ cells }) =>
    cells.some(({ value }) => value !== null),
  );

/** Returns each room that two or more visits photographed, with each visit's first photo of it. */
export const buildRoomRows = (visits) =>
  Object.entries(ROOM_LABELS)
    .map(([room, label]) => ({
      label,
      photos: visits.map((visit) =>
        visit.photos.find((photo) => photo.room === room),
      ),
    }))
    .filter(({ photos }) => photos.filter(Boolean).length > 1);
