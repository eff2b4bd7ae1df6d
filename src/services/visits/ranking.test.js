import { buildVisitContent } from "../../../dev/fakes/factories/visits";
import { listIds } from "../../utils/lists";

import { insertByScore, sortByScore } from "./ranking";

const buildRecords = (scoresById) =>
  Object.entries(scoresById).map(([id, layout]) => ({
    id,
    content: buildVisitContent({ scores: { layout } }),
  }));

it.each([
  [
    "before the first lower score",
    { a: 5, b: 2, c: 5 },
    3,
    ["a", "new", "b", "c"],
  ],
  ["after an equal score", { a: 3, b: 2 }, 3, ["a", "new", "b"]],
  ["before an unscored visit", { a: null, b: 5 }, 1, ["new", "a", "b"]],
  ["last if it is unscored", { a: null, b: 1 }, null, ["a", "b", "new"]],
])("inserts a new visit %s", (_description, scoresById, score, expected) => {
  const [newRecord] = buildRecords({ new: score });

  expect(listIds(insertByScore(buildRecords(scoresById), newRecord))).toEqual(
    expected,
  );
});

it("sorts by score, keeping the order of ties and putting unscored visits last", () => {
  const records = buildRecords({ a: null, d: 3, c: 5, b: 3 });

  expect(listIds(sortByScore(records))).toEqual(["c", "d", "b", "a"]);
});
