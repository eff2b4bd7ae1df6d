/** Returns `overallOverride` if set, else the mean of the non-null `scores`, else null. */
export const computeScore = (scores, overallOverride = null) => {
  if (overallOverride !== null) return overallOverride;
  const values = Object.values(scores).filter((value) => value !== null);
  if (values.length === 0) return null;
  const total = values.reduce((sum, value) => sum + value, 0);
  return Math.round((total * 10) / values.length) / 10;
};

export const formatScore = (score) =>
  score === null ? "Unscored" : score.toFixed(1);
