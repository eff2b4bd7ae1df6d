import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While the caller is mounted on the focused screen, Android's back button calls `onBack`. */
export const useBackButton = (onBack) => {
  const isFocused = useIsFocused();
  // The latest subscriber is asked first, so a re-render must not subscribe again.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused]);
};
