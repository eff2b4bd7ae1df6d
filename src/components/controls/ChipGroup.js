import { View } from "react-native";

/** The chips of one choice, wrapped so that every option is in view. */
const ChipGroup = ({ label, children }) => (
  <View
    role="radiogroup"
    aria-label={label}
    className="flex-row flex-wrap gap-x-2"
  >
    {children}
  </View>
);

export default ChipGroup;
