import { View } from "react-native";

import OptionCard from "../controls/OptionCard";

const OPTIONS = {
  buyer: { icon: "home", title: "Buyer", subtitle: "Record and rank homes" },
  agent: { icon: "key", title: "Agent", subtitle: "Review and advise" },
  both: { icon: "repeat", title: "Both", subtitle: "Switch at any time" },
};

/** `value` is "buyer", "agent" or "both". */
const RoleChoice = ({ value, onChange }) => (
  <View role="radiogroup" aria-label="Your role" className="gap-2">
    {Object.entries(OPTIONS).map(([optionValue, cardProps]) => (
      <OptionCard
        key={optionValue}
        {...cardProps}
        isSelected={optionValue === value}
        onPress={() => onChange(optionValue)}
      />
    ))}
  </View>
);

export default RoleChoice;
