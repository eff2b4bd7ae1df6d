import { useEffect } from "react";
import { BackHandler } from "react-native";

/** While mounted, Android's back button calls `onPress` and does not leave the screen. */
export const useBackButton = (onPress) => {
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
};
