import { insertAt } from "../../utils/lists";
import { computeScore } from "../../utils/scores";

// Below the lowest score, so unscored visits sort last.
const UNSCORED = 0;

const getScore = ({ content }) =>
  computeScore(content.scores, content.overallOverride) ?? UNSCORED;

/** Inserts `newRecord` before the first of `records` that scores lower. */
export const insertByScore = (records, newRecord) => {
  const index = records.findIndex(
    (record) => getScore(record) < getScore(newRecord),
  );
  return insertAt(records, index === -1 ? records.length : index, newRecord);
};

/** Sorts by descending score. Ties keep their order, which the index guarantees on any engine. */
export const sortByScore = (records) =>
  records
    .map((record, index) => ({ record, index, score: getScore(record) }))
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .map(({ record }) => record);
