import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatLocality, formatStreetLine } from "../../utils/addresses";
import ListRow from "../controls/ListRow";
import PublicScoreBadge from "../scores/PublicScoreBadge";

const RequestPropertyRow = ({ property }) => {
  const navigation = useNavigation();
  return (
    <View className="rounded-photo border border-stroke px-4">
      <ListRow
        title={formatStreetLine(property)}
        subtitle={formatLocality(property)}
        trailing={
          property.avgScore ? (
            <PublicScoreBadge score={property.avgScore} />
          ) : null
        }
        onPress={() =>
          navigation.navigate("Property", { propertyId: property.id })
        }
      />
    </View>
  );
};

export default RequestPropertyRow;
