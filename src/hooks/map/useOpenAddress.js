import { useNavigation } from "@react-navigation/native";

import { isSameAddress } from "../../utils/addresses";
import { useApiMutation } from "../useApiMutation";
import { useServices } from "../useServices";

// Two different indexed addresses are never one home, however close they are.
const isPossibleDuplicate = (property, result) =>
  property.address === result.address || property.placeRef === null;

/**
 * A mutation that opens the property at a search result. If another property could be the one
 * that the user means, such as a unit in that building, it calls `onAmbiguous(result)` instead.
 */
export const useOpenAddress = (onAmbiguous) => {
  const { api } = useServices();
  const navigation = useNavigation();

  return useApiMutation({
    mutationFn: async (result) => {
      const { results: neighbours } = await api.listDuplicateProperties(result);
      const existingProperty = neighbours.find((property) =>
        isSameAddress(property, result),
      );
      if (existingProperty) return existingProperty;
      const isAmbiguous = neighbours.some((property) =>
        isPossibleDuplicate(property, result),
      );
      return isAmbiguous ? null : api.createProperty(result);
    },
    onSuccess: (property, result) => {
      if (property)
        navigation.navigate("Property", { propertyId: property.id });
      else onAmbiguous(result);
    },
  });
};
