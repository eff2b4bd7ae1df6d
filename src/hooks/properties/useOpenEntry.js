import { useNavigation } from "@react-navigation/native";

/** Opens an entry's property, or its visit while the property exists only on this phone. */
export const useOpenEntry = () => {
  const navigation = useNavigation();
  return ({ property, visits }) => {
    if (property.id)
      navigation.navigate("Property", { propertyId: property.id });
    else navigation.navigate("VisitDetail", { visitId: visits[0].id });
  };
};
