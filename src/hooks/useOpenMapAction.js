import { useNavigation } from "@react-navigation/native";

/** Returns the EmptyState `action` that leads from a pushed screen to the Map tab. */
export const useOpenMapAction = () => {
  const navigation = useNavigation();

  return {
    label: "Open the map",
    onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
  };
};
