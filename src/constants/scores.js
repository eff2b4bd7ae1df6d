export const SCORE_CATEGORIES = [
  { key: "layout", label: "Layout" },
  { key: "condition", label: "Condition" },
  { key: "light", label: "Light" },
  { key: "location", label: "Location" },
  { key: "value", label: "Value" },
];

export const SCORE_VALUES = [1, 2, 3, 4, 5];

export const MAX_SCORE = 5;

export const EMPTY_SCORES = Object.fromEntries(
  SCORE_CATEGORIES.map(({ key }) => [key, null]),
);
