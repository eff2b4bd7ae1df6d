import {
  buildProperty,
  buildReviewedProperty,
} from "../../../dev/fakes/factories/properties";

import { buildMarkers } from "./mapMarkers";
import { buildEntry } from "./propertyEntries";

const buildVisitedEntry = (property, computedScore) =>
  buildEntry(property, [{ property, computedScore }]);

it.each([
  ["reviewed", "4.2", buildEntry(buildReviewedProperty(), [])],
  ["visited", "3.6", buildVisitedEntry(buildProperty(), 3.6)],
  ["unscored", "", buildVisitedEntry(buildProperty(), null)],
  [
    "visitedAndReviewed",
    "3.6",
    buildVisitedEntry(buildReviewedProperty(), 3.6),
  ],
  [
    "visitedAndReviewed",
    "4.2",
    buildVisitedEntry(buildReviewedProperty(), null),
  ],
])("draws a %s pin with the text %p", (appearance, text, entry) => {
  expect(
    buildMarkers({ entries: [entry], clusters: [], zoom: 16 }),
  ).toMatchObject([{ appearance, text }]);
});

it.each([
  [13, ["2"]],
  [16, ["4.2", "4.2"]],
])("at zoom %p, draws pins 110 m apart as %p", (zoom, expectedTexts) => {
  const entries = [37.768, 37.769].map((lat) =>
    buildEntry(buildReviewedProperty({ lat }), []),
  );

  const markers = buildMarkers({ entries, clusters: [], zoom });

  expect(markers.map(({ text }) => text)).toEqual(expectedTexts);
});

it("adds only the user's unreviewed properties to a cluster's count", () => {
  const entries = [
    buildVisitedEntry(buildProperty(), 4),
    buildVisitedEntry(buildReviewedProperty(), 4),
  ];
  const clusters = [{ lat: 37.77, lng: -122.44, propertyCount: 400 }];

  expect(buildMarkers({ entries, clusters, zoom: 8 })).toMatchObject([
    { appearance: "visitedGroup", label: "401 homes" },
  ]);
});

it.each([
  [999, "999"],
  [12_400, "12k"],
  [999_999, "1M"],
])("shortens a cluster of %p to %p", (propertyCount, text) => {
  const clusters = [{ lat: 37.77, lng: -122.44, propertyCount }];

  expect(buildMarkers({ entries: [], clusters, zoom: 4 })).toMatchObject([
    { text },
  ]);
});
