import { useNavigation } from "@react-navigation/native";

/** Returns the EmptyState `action` that leads to the Map tab. */
export const useOpenMapAction = () => {
  const navigation = useNavigation();

  return {
    label: "Open the map",
    onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
  };
};
