import { useNavigation } from "@react-navigation/native";

import { useUser } from "./useUser";

/**
 * Returns a `navigate` that takes a guest through the upgrade first, then on to the route.
 * `purpose` completes the sentence "You need a free account to ...".
 */
export const useNavigateWithAccount = (purpose) => {
  const navigation = useNavigation();
  const { isAnonymous } = useUser();

  return (name, params) => {
    if (isAnonymous)
      navigation.navigate("CreateAccount", {
        purpose,
        nextRoute: { name, params },
      });
    else navigation.navigate(name, params);
  };
};
