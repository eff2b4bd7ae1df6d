import { useNavigation } from "@react-navigation/native";

import Chip from "../controls/Chip";
import ChipRow from "../controls/ChipRow";

const VisitListChips = ({ onSortPress }) => {
  const navigation = useNavigation();
  return (
    <ChipRow>
      <Chip icon="bar-chart" label="Sort by score" onPress={onSortPress} />
      <Chip
        icon="columns"
        label="Compare"
        onPress={() => navigation.navigate("VisitComparison")}
      />
      <Chip
        icon="users"
        label="Ours"
        onPress={() => navigation.navigate("CombinedRanking")}
      />
    </ChipRow>
  );
};

export default VisitListChips;
