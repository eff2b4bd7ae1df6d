import { formatLocality, formatStreetLine, normalizeUnit } from "./addresses";

it.each([
  ["4", "240 Central Ave #4"],
  ["", "240 Central Ave"],
])("formats a street line with unit %p", (unit, expected) => {
  expect(formatStreetLine({ address: "240 Central Ave", unit })).toBe(expected);
});

it.each([
  [{ city: "Reno", region: "NV", postcode: "89501" }, "Reno, NV 89501"],
  [{ city: "Reno", region: "", postcode: "" }, "Reno"],
  [{ city: "", region: "NV", postcode: "89501" }, "NV 89501"],
])("formats the locality %j", (property, expected) => {
  expect(formatLocality(property)).toBe(expected);
});

it.each([
  ["#7", "7"],
  ["apt 4b", "4B"],
  [" Apt. #4B ", "4B"],
  ["Unit2", "2"],
  ["Stern", "STERN"],
  ["", ""],
])("normalizes the unit %p to %p", (text, expected) => {
  expect(normalizeUnit(text)).toBe(expected);
});
