import { shallowEqual, useSelector } from "react-redux";

import {
  selectVisit,
  selectVisitIds,
  selectVisits,
} from "../../redux/visitsSlice";
import { useServices } from "../useServices";

/** Returns the user's visits in rank order. */
export const useVisits = () => useSelector(selectVisits, shallowEqual);

/** Re-renders only when the order changes, so a list's rows can each call `useVisit`. */
export const useVisitIds = () => useSelector(selectVisitIds, shallowEqual);

/** Returns undefined once the visit is deleted, which another device can do at any time. */
export const useVisit = (visitId) =>
  useSelector((state) => selectVisit(state, visitId));

export const useVisitActions = () => useServices().visits.actions;
