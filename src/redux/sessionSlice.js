import { createSlice } from "@reduxjs/toolkit";

const sessionSlice = createSlice({
  name: "session",
  initialState: { isRestoring: true, isRevoked: false, user: null },
  reducers: {
    userReceived: (_state, { payload: user }) => ({
      isRestoring: false,
      isRevoked: false,
      user,
    }),
    sessionEnded: (_state, { payload: { isRevoked } }) => ({
      isRestoring: false,
      isRevoked,
      user: null,
    }),
  },
  selectors: {
    selectIsRestoring: (state) => state.isRestoring,
    /** Whether the server, not the user, ended the last session. */
    selectIsSessionRevoked: (state) => state.isRevoked,
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id,
  },
});

export const { userReceived, sessionEnded } = sessionSlice.actions;
export const {
  selectIsRestoring,
  selectIsSessionRevoked,
  selectUser,
  selectUserId,
} = sessionSlice.selectors;
export default sessionSlice.reducer;
