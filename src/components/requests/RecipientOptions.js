import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { REGION_NAMES } from "../../constants/regions";
import { joinDetails } from "../../utils/text";
import OptionCard from "../controls/OptionCard";

/** Edits the form field `agent`, which is null for any available agent. */
const RecipientOptions = ({ control, property }) => {
  const navigation = useNavigation();
  const {
    field: { value: agent, onChange },
  } = useController({ control, name: "agent" });
  const regionName = REGION_NAMES[property.region] ?? "this state";

  return (
    <View role="radiogroup" className="gap-2.5">
      <OptionCard
        icon="users"
        title="Any available agent"
        subtitle="Except any who claimed this home"
        isSelected={agent === null}
        onPress={() => onChange(null)}
      />
      <OptionCard
        icon={agent ? "user" : "search"}
        title={agent ? agent.displayName : "Choose an agent"}
        subtitle={
          agent
            ? joinDetails(agent.brokerage, "Tap to change")
            : `Verified agents in ${regionName}`
        }
        isSelected={agent !== null}
        hasChevron={agent === null}
        onPress={() => navigation.navigate("AgentPicker", { property })}
      />
    </View>
  );
};

export default RecipientOptions;
