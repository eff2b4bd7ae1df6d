import { millisecondsInDay } from "date-fns/constants";
import { min } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";

import { REQUEST_LIFETIME_DAYS } from "../constants/opinionRequests";

import { formatDate } from "./dates";
import { formatCount } from "./text";

/** Returns "12 days left". `created` is an ISO timestamp, or a UTC date without a time. */
export const formatTimeLeft = (created) => {
  const ageMs = Math.max(Date.now() - Date.parse(created), 0);
  const dayCount =
    REQUEST_LIFETIME_DAYS - Math.floor(ageMs / millisecondsInDay);
  return dayCount > 0 ? `${formatCount(dayCount, "day")} left` : "Last day";
};

/** Formats the UTC date `createdOn`, which in a US evening is tomorrow, as today at the latest. */
export const formatRequestDate = (createdOn) =>
  formatDate(min([parseISO(createdOn), new Date()]).toISOString());

/** Returns the name of whoever a sent request is waiting for, or was answered by. */
export const getRecipientName = ({ agent, isDirect, status }) => {
  if (agent) return agent.displayName;
  return isDirect || status === "answered"
    ? "Former user"
    : "Any available agent";
};
