import { formatListingFields, listingFieldsSchema } from "./listingFields";

const parseField = (name, text) =>
  listingFieldsSchema.shape[name].safeParse(text);

it.each([
  ["price", "1.29m", 1_290_000],
  ["price", "$1.29 Million", 1_290_000],
  ["price", "$1,290,000", 1_290_000],
  ["price", " $ 1,290,000.00 ", 1_290_000],
  ["price", "1\u00a0290\u00a0000", 1_290_000],
  ["price", "1,290k", 1_290_000],
  ["price", "899K", 899_000],
  ["price", "About $899k", 899_000],
  ["price", ".9m", 900_000],
  ["price", "1.005m", 1_005_000],
  ["price", "899000 USD", 899_000],
  ["price", "  ", null],
  ["bedroomCount", "3 beds", 3],
  ["bedroomCount", "3BR", 3],
  ["bedroomCount", "Studio", 0],
  ["bathroomCount", "2.5 ba", 2.5],
  ["bathroomCount", "2 1/2", 2.5],
  ["bathroomCount", "1¾", 1.75],
  ["squareFeet", "1,600 sq. ft.", 1600],
  ["squareFeet", "1600sqft", 1600],
  ["squareFeet", "1.6k", 1600],
  ["squareFeet", "~1,450 sf", 1450],
  ["monthlyHoaDues", "$450/mo", 450],
  ["monthlyHoaDues", "449.50 a month", 450],
  ["monthlyHoaDues", "None", 0],
  ["url", "example.com/Homes/12", "https://example.com/Homes/12"],
  ["url", "Https://example.com/12?a=1", "https://example.com/12?a=1"],
  ["url", "Look at this home https://example.com/12", "https://example.com/12"],
  ["url", "", ""],
])("reads the %s %p as %p", (name, text, expected) => {
  expect(parseField(name, text).data).toBe(expected);
});

it.each([
  ["price", "1.29", "Thousands or millions?"],
  ["price", "899", "Thousands or millions?"],
  ["price", "899.000", "Thousands or millions?"],
  ["price", "1,29m", "Enter one price"],
  ["price", "1,290,00", "Enter one price"],
  ["price", "1.2-1.3m", "Enter one price"],
  ["price", "-899k", "Enter one price"],
  ["price", "$", "Enter one price"],
  ["price", "1,290m", "over $1 billion"],
  ["bedroomCount", "2.5", "whole number"],
  ["bedroomCount", "3+1", "Enter one number"],
  ["bathroomCount", "2.1", "half bath as .5"],
  ["bathroomCount", "11/2", "Enter one number"],
  ["squareFeet", "150 m2", "Enter square feet"],
  ["squareFeet", "1.600", "under 50 sq ft"],
  ["monthlyHoaDues", "5400/yr", "one month's dues"],
  ["url", "ask Dana", "Enter a web link"],
  ["url", "javascript:alert(1)", "Enter a web link"],
])("refuses the %s %p with %p", (name, text, expectedMessage) => {
  expect(parseField(name, text).error.issues[0].message).toContain(
    expectedMessage,
  );
});

it("reads its own formatting back unchanged", () => {
  const attributes = {
    price: 1_294_950,
    bedroomCount: 0,
    bathroomCount: 1.75,
    squareFeet: 1600,
    monthlyHoaDues: 0,
    url: "https://example.com/12",
  };

  expect(listingFieldsSchema.parse(formatListingFields(attributes))).toEqual(
    attributes,
  );
});
