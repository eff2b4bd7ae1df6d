import { createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "./sessionSlice";

const initialState = { lastSearchPosition: null, hasSeenMlsReminder: false };

const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    // The next user of this phone must not see where the last one searched.
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
export default preferencesSlice.reducer;
