import { createSelector, createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";

/** A read-only copy of the visit store, in rank order. An unchanged visit keeps its identity. */
const visitsSlice = createSlice({
  name: "visits",
  initialState: [],
  reducers: { visitsChanged: (_state, { payload: visits }) => visits },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => []);
  },
});

export const selectVisits = (state) => state.visits;

export const selectVisitIds = createSelector(selectVisits, (visits) =>
  visits.map((visit) => visit.id),
);

const selectVisitsById = createSelector(
  selectVisits,
  (visits) => new Map(visits.map((visit) => [visit.id, visit])),
);

export const selectVisit = (state, visitId) =>
  selectVisitsById(state).get(visitId);

export const { visitsChanged } = visitsSlice.actions;
export default visitsSlice.reducer;
