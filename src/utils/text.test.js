import {
  countCodePoints,
  formatCount,
  formatOrdinal,
  getInitials,
  joinDetails,
} from "./text";

it("counts a surrogate pair as one code point", () => {
  expect(countCodePoints("a🏠")).toBe(2);
});

it.each([
  [0, "0 reviews"],
  [1, "1 review"],
  [1200, "1,200 reviews"],
])("formats the count %i", (count, expected) => {
  expect(formatCount(count, "review")).toBe(expected);
});

it("joins only the details that are present", () => {
  expect(joinDetails("Bayline", null, "", "Jan 7")).toBe("Bayline · Jan 7");
});

it.each([
  [" alex  de Rivera", "AD"],
  ["Guest", "G"],
  ["🏠 Homes", "H"],
  ["Zoë (Park)", "ZP"],
])("takes the initials of %p", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [1, "1st"],
  [4, "4th"],
  [12, "12th"],
  [23, "23rd"],
  [111, "111th"],
])("formats the ordinal of %i as %p", (number, expected) => {
  expect(formatOrdinal(number)).toBe(expected);
});
