import { buildPartnerVisit } from "../../../dev/fakes/factories/partnership";
import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildVisit } from "../../../dev/fakes/factories/visits";

import {
  buildCombinedRanking,
  findDisagreements,
  formatCategoryList,
} from "./combinedRanking";

describe("buildCombinedRanking", () => {
  const property = buildProperty();

  it("orders both buyers' properties by mean score, unscored last", () => {
    const ownVisits = [
      buildVisit(),
      buildVisit({ property, overallOverride: 5 }),
    ];
    const partnerVisits = [
      buildPartnerVisit({ property, overallOverride: 2 }),
      buildPartnerVisit({ overallOverride: 4 }),
    ];

    const ranking = buildCombinedRanking(ownVisits, partnerVisits);

    expect(ranking.map(({ meanScore }) => meanScore)).toEqual([4, 3.5, null]);
  });

  it("breaks a tie for the property that both buyers scored", () => {
    const ownVisits = [
      buildVisit({ overallOverride: 4 }),
      buildVisit({ property, overallOverride: 4 }),
    ];
    const partnerVisit = buildPartnerVisit({ property, overallOverride: 4 });

    const [firstEntry] = buildCombinedRanking(ownVisits, [partnerVisit]);

    expect(firstEntry.property).toBe(property);
  });

  it("rounds the mean half up", () => {
    const ownVisit = buildVisit({ property, computedScore: 4.1 });
    const partnerVisit = buildPartnerVisit({ property, computedScore: 4.6 });

    expect(buildCombinedRanking([ownVisit], [partnerVisit])[0].meanScore).toBe(
      4.4,
    );
  });

  it("uses the latest scored visit to a property", () => {
    const ownVisits = [
      buildVisit({ property, visitedOn: "2027-01-01", overallOverride: 5 }),
      buildVisit({ property, visitedOn: "2027-01-05", overallOverride: 3 }),
      buildVisit({ property, visitedOn: "2027-01-09" }),
    ];

    expect(buildCombinedRanking(ownVisits, [])).toMatchObject([
      { meanScore: 3 },
    ]);
  });

  it("keeps properties that were added offline apart", () => {
    const buildOfflineVisit = () =>
      buildVisit({ property: buildProperty({ id: null }) });

    expect(
      buildCombinedRanking([buildOfflineVisit(), buildOfflineVisit()], []),
    ).toHaveLength(2);
  });
});

describe("findDisagreements", () => {
  it.each([
    [5, 3, ["layout"]],
    [1, 3, ["layout"]],
    [4, 3, []],
    [5, null, []],
  ])(
    "for layout scores %p and %p finds %p",
    (ownScore, partnerScore, expectedKeys) => {
      const categories = findDisagreements(
        buildVisit({ scores: { layout: ownScore } }),
        buildPartnerVisit({ scores: { layout: partnerScore } }),
      );

      expect(categories.map(({ key }) => key)).toEqual(expectedKeys);
    },
  );
});

it.each([
  [["Layout"], "layout"],
  [["Layout", "Light"], "layout and light"],
  [["Layout", "Light", "Value"], "3 scores"],
])("formats the categories %p as %p", (labels, expected) => {
  expect(formatCategoryList(labels.map((label) => ({ label })))).toBe(expected);
});
