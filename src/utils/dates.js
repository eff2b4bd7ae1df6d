import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatISO } from "date-fns/formatISO";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";

import { formatCount } from "./text";

/** Returns "Jan 7", or "Jan 7, 2025" in another year. A date without a time is a local date. */
export const formatDate = (isoDate) => {
  const date = parseISO(isoDate);
  return date.toLocaleDateString("en-US", {
    month: "short",
    day: "numeric",
    year: isThisYear(date) ? undefined : "numeric",
  });
};

/** Returns "just now", "2 hours ago" or "yesterday", and the date after a week. */
export const formatElapsedTime = (isoTimestamp) => {
  const date = parseISO(isoTimestamp);
  const minuteCount = differenceInMinutes(new Date(), date);
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (minuteCount < 1) return "just now";
  if (minuteCount < 60) return `${formatCount(minuteCount, "minute")} ago`;
  if (dayCount === 0)
    return `${formatCount(Math.floor(minuteCount / 60), "hour")} ago`;
  if (dayCount === 1) return "yesterday";
  return dayCount < 7 ? `${dayCount} days ago` : formatDate(isoTimestamp);
};

/** Returns the local calendar date of `date`, as in "2027-01-09". */
export const formatIsoDate = (date) =>
  formatISO(date, { representation: "date" });
