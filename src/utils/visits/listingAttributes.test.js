import {
  computePricePerSquareFoot,
  formatCompactPrice,
  formatListingSummary,
} from "./listingAttributes";

it.each([
  [1_290_000, "$1.29M"],
  [1_500_000, "$1.5M"],
  [999_900, "$1M"],
  [899_000, "$899K"],
  [7500, "$7,500"],
])("shortens the price %p to %p", (price, expected) => {
  expect(formatCompactPrice(price)).toBe(expected);
});

it.each([
  [1_290_000, 1600, 806],
  [1_290_000, null, null],
  [1_290_000, 0, null],
  [null, 1600, null],
])(
  "divides the price %p by %p square feet into %p",
  (price, squareFeet, expected) => {
    expect(computePricePerSquareFoot({ price, squareFeet })).toBe(expected);
  },
);

it.each([
  [1_290_000, 3, 2.5, "$1.29M · 3 bd · 2.5 ba"],
  [null, 0, 1, "Studio · 1 ba"],
  [null, null, null, ""],
])(
  "summarizes the price %p, %p beds and %p baths as %p",
  (price, bedroomCount, bathroomCount, expected) => {
    expect(formatListingSummary({ price, bedroomCount, bathroomCount })).toBe(
      expected,
    );
  },
);
