import {
  describeSyncError,
  describeSyncState,
  describeVisitDate,
} from "./visitLabels";

jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 30) });

it.each([
  ["2027-01-09", "visited", "Visited today"],
  ["2027-01-08", "passed", "Visited yesterday"],
  ["2026-12-30", "visited", "Visited Dec 30, 2026"],
  ["2027-01-12", "to_see", "Planned for Jan 12"],
  ["2027-01-03", "to_see", "Added Jan 3"],
])("describes %s with the status %s as %p", (visitedOn, status, expected) => {
  expect(describeVisitDate({ visitedOn, status })).toBe(expected);
});

it.each([
  ["local", ["pending"], "Only on this phone"],
  ["syncing", [], "Syncing"],
  ["syncing", ["uploaded", "pending", "pending"], "Uploading 2 of 3"],
  ["failed", [], "Retry"],
  ["failed", ["uploaded", "failed"], "Retry 1 photo"],
  ["synced", ["uploaded"], "Synced"],
])(
  "labels a %s visit with photos %p as %p",
  (syncState, uploadStates, expected) => {
    const photos = uploadStates.map((uploadState) => ({ uploadState }));

    expect(describeSyncState({ syncState, photos }).label).toBe(expected);
  },
);

it.each([
  ["body_too_large", /^A photo is too large/],
  ["visit_limit", /^You have 1,000 visits/],
])("explains the sync error %s", (syncErrorCode, expected) => {
  expect(describeSyncError({ syncErrorCode })).toMatch(expected);
});
