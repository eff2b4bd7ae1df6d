import Papa from "papaparse";

import { SCORE_CATEGORIES } from "../../constants/scores";
import { VISIT_STATUSES } from "../../constants/visitStatuses";
import { formatLocality, formatStreetLine } from "../addresses";

import { computePricePerSquareFoot } from "./listingAttributes";

// Papa Parse's default pattern misses a cell that has several lines or leading spaces.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

// A unit or ZIP code in a cell of its own would be converted by Excel: 02134 to 2134, 1-2 to a date.
const COLUMNS = {
  Rank: (visit) => visit.rank,
  Address: (visit) => formatStreetLine(visit.property),
  City: (visit) => formatLocality(visit.property),
  Status: (visit) => VISIT_STATUSES[visit.status].label,
  "Visit date": (visit) => visit.visitedOn,
  Score: (visit) => visit.computedScore,
  ...Object.fromEntries(
    SCORE_CATEGORIES.map(({ key, label }) => [
      label,
      (visit) => visit.scores[key],
    ]),
  ),
  "Asking price": (visit) => visit.listingAttributes.price,
  Beds: (visit) => visit.listingAttributes.bedroomCount,
  Baths: (visit) => visit.listingAttributes.bathroomCount,
  "Square feet": (visit) => visit.listingAttributes.squareFeet,
  "Price per sq ft": (visit) =>
    computePricePerSquareFoot(visit.listingAttributes),
  "Monthly HOA": (visit) => visit.listingAttributes.monthlyHoaDues,
  "Listing link": (visit) => visit.listingAttributes.url,
  Photos: (visit) => visit.photos.length,
  Notes: (visit) => visit.note,
};

/** Returns one row for each of `visits`, after the byte-order mark that Excel needs for UTF-8. */
export const formatVisitsCsv = (visits) => {
  const rows = visits.map((visit) =>
    Object.values(COLUMNS).map((getCell) => getCell(visit)),
  );
  const csv = Papa.unparse(
    { fields: Object.keys(COLUMNS), data: rows },
    { escapeFormulae: FORMULA_PATTERN },
  );
  return Papa.BYTE_ORDER_MARK + csv;
};
