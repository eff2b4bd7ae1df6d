import { createSlice } from "@reduxjs/toolkit";

const sessionSlice = createSlice({
  name: "session",
  initialState: { isRestoring: true, user: null },
  reducers: {
    userReceived: (_state, { payload: user }) => ({ isRestoring: false, user }),
    sessionEnded: () => ({ isRestoring: false, user: null }),
  },
  selectors: {
    selectIsRestoring: (state) => state.isRestoring,
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id,
  },
});

export const { userReceived, sessionEnded } = sessionSlice.actions;
export const { selectIsRestoring, selectUser, selectUserId } =
  sessionSlice.selectors;
export default sessionSlice.reducer;
