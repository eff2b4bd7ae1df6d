import { configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";

import preferencesReducer from "./preferencesSlice";
import sessionReducer from "./sessionSlice";
import visitsReducer from "./visitsSlice";

export const createStore = (keyValueStorage) => {
  const store = configureStore({
    reducer: {
      session: sessionReducer,
      visits: visitsReducer,
      // redux-persist hides failed writes, so it stores preferences and nothing else.
      preferences: persistReducer(
        {
          key: "preferences",
          version: 1,
          storage: keyValueStorage,
          timeout: 0,
        },
        preferencesReducer,
      ),
    },
    // These development checks walk every visit on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  persistStore(store);
  return store;
};
