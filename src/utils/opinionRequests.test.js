import { formatRequestDate, formatTimeLeft } from "./opinionRequests";

afterEach(() => jest.useRealTimers());

describe("formatTimeLeft", () => {
  it.each([
    ["2027-03-16", "14 days left"],
    ["2027-03-15", "14 days left"],
    ["2027-03-13", "12 days left"],
    ["2027-03-01T18:00:00Z", "1 day left"],
    ["2027-03-01", "Last day"],
  ])("formats %p as %p on March 15", (created, expected) => {
    jest.useFakeTimers({ now: new Date("2027-03-15T12:00:00Z") });

    expect(formatTimeLeft(created)).toBe(expected);
  });
});

describe("formatRequestDate", () => {
  it.each([
    ["2027-03-14", "Mar 14"],
    ["2027-03-16", "Mar 15"],
  ])("formats %p as %p on the evening of March 15", (createdOn, expected) => {
    jest.useFakeTimers({ now: new Date("2027-03-15T20:00:00") });

    expect(formatRequestDate(createdOn)).toBe(expected);
  });
});
