import { SCORE_CATEGORIES } from "../../constants/scores";
import { formatScore } from "../scores";
import { formatCount } from "../text";

const MIN_DISAGREEMENT = 2;

/** Returns the latest visit that has a score, or else the latest visit. */
export const selectRepresentativeVisit = (visits) => {
  const latestFirst = [...visits].sort((left, right) =>
    right.visitedOn.localeCompare(left.visitedOn),
  );
  return (
    latestFirst.find(
      (visit) => visit.computedScore !== null || visit.isScoreHidden,
    ) ?? latestFirst[0]
  );
};

/** Returns the categories that both visits score, two or more points apart. */
export const findDisagreements = (ownVisit, partnerVisit) =>
  SCORE_CATEGORIES.filter(({ key }) => {
    const ownScore = ownVisit?.scores[key];
    const partnerScore = partnerVisit?.scores[key];
    return (
      ownScore &&
      partnerScore &&
      Math.abs(ownScore - partnerScore) >= MIN_DISAGREEMENT
    );
  });

const listScores = ({ ownVisit, partnerVisit }) =>
  [ownVisit?.computedScore, partnerVisit?.computedScore].filter(Boolean);

const computeMeanScore = (scores) => {
  if (scores.length === 0) return null;
  // Summed in whole tenths, so that a mean such as 4.35 rounds up.
  const tenths = scores.reduce((sum, score) => sum + Math.round(score * 10), 0);
  return Math.round(tenths / scores.length) / 10;
};

/** On equal means, a property that both buyers scored comes first. */
const compareEntries = (left, right) =>
  (right.meanScore ?? 0) - (left.meanScore ?? 0) ||
  listScores(right).length - listScores(left).length;

export const filterByProperty = (visits, propertyId) =>
  visits.filter((visit) => visit.property.id === propertyId);

/** Returns one entry for each property that either buyer visited, highest mean score first. */
export const buildCombinedRanking = (ownVisits, partnerVisits) => {
  const groups = new Map();
  const getGroup = ({ id, property }) => {
    // A property that was added offline has no id yet.
    const key = property.id ?? id;
    if (!groups.has(key))
      groups.set(key, { key, property, own: [], partner: [] });
    return groups.get(key);
  };
  ownVisits.forEach((visit) => getGroup(visit).own.push(visit));
  partnerVisits.forEach((visit) => getGroup(visit).partner.push(visit));

  const entries = Array.from(
    groups.values(),
    ({ key, property, own, partner }) => {
      const ownVisit = selectRepresentativeVisit(own);
      const partnerVisit = selectRepresentativeVisit(partner);
      return {
        id: key,
        property,
        ownVisit,
        partnerVisit,
        meanScore: computeMeanScore(listScores({ ownVisit, partnerVisit })),
      };
    },
  );
  return entries
    .sort(compareEntries)
    .map((entry, index) => ({ ...entry, rank: index + 1 }));
};

/** Returns "Sam 4.4" or "Sam's score covered", and null if `visit` is missing or unscored. */
export const describePersonScore = (name, visit) => {
  if (visit?.isScoreHidden) return `${name}'s score covered`;
  return visit?.computedScore
    ? `${name} ${formatScore(visit.computedScore)}`
    : null;
};

/** Returns "layout", "layout and light" or "3 scores". */
export const formatCategoryList = (categories) =>
  categories.length > 2
    ? formatCount(categories.length, "score")
    : categories.map(({ label }) => label.toLowerCase()).join(" and ");
