import { useNavigation } from "@react-navigation/native";

/**
 * Returns a function that closes this screen after a request. If the user has left it in the
 * meantime, it does nothing, because `goBack` would close whichever screen is on top.
 */
export const useCloseScreen = () => {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
};
