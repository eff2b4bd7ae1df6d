import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { useUser } from "./useUser";

/**
 * Wraps `action` so that a guest goes through the upgrade first. It runs when they return to
 * this screen with a full account, and is dropped if they return without one. `purpose` is as in
 * `useNavigateWithAccount`.
 */
export const useActionWithAccount = (purpose, action) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isAnonymous } = useUser();
  const pendingArgumentsRef = useRef(null);
  const runAction = useEffectEvent(action);

  useEffect(() => {
    const pendingArguments = pendingArgumentsRef.current;
    if (!isFocused || !pendingArguments) return;
    pendingArgumentsRef.current = null;
    if (!isAnonymous) runAction(...pendingArguments);
  }, [isFocused, isAnonymous]);

  return (...actionArguments) => {
    if (isAnonymous) {
      pendingArgumentsRef.current = actionArguments;
      navigation.navigate("CreateAccount", { purpose });
    } else {
      action(...actionArguments);
    }
  };
};
