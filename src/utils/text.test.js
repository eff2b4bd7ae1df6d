import { countCodePoints, formatCount, getInitials, joinDetails } from "./text";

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
