import { formatDate, formatElapsedTime } from "./dates";

jest.useFakeTimers({ now: new Date("2027-01-20T12:00:00") });

it.each([
  ["2027-01-07", "Jan 7"],
  ["2025-12-31", "Dec 31, 2025"],
])("formats the date %s as %p", (isoDate, expected) => {
  expect(formatDate(isoDate)).toBe(expected);
});

it.each([
  ["2027-01-20T12:05:00", "just now"],
  ["2027-01-20T11:59:00", "1 minute ago"],
  ["2027-01-20T09:30:00", "2 hours ago"],
  ["2027-01-19T23:00:00", "yesterday"],
  ["2027-01-14T12:00:00", "6 days ago"],
  ["2027-01-13T12:00:00", "Jan 13"],
])("formats the time since %s as %p", (isoTimestamp, expected) => {
  expect(formatElapsedTime(isoTimestamp)).toBe(expected);
});
