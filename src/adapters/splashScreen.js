import Feather from "@expo/vector-icons/Feather";
import { hide, preventAutoHideAsync } from "expo-splash-screen";

/** Holds the splash screen, which would otherwise give way to the first, empty frame. */
export const createSplashScreen = () => {
  preventAutoHideAsync();
  // An icon draws nothing until its font has loaded.
  const loadingIconFont = Promise.allSettled([Feather.loadFont()]);

  return {
    hide: async () => {
      await loadingIconFont;
      hide();
    },
  };
};
