import { View } from "react-native";

import { COLORS } from "../../constants/theme";
import Chip from "../controls/Chip";

const FILTER_OPTIONS = [
  { filter: "all", label: "All" },
  {
    filter: "visited",
    label: "Mine",
    icon: "home",
    iconColor: COLORS.accent.DEFAULT,
  },
  {
    filter: "reviewed",
    label: "Reviewed",
    icon: "star-filled",
    iconColor: COLORS.rating.DEFAULT,
  },
];

const MapFilterChips = ({ value, onChange }) => (
  <View
    role="radiogroup"
    aria-label="Homes to show"
    className="flex-row flex-wrap gap-x-2 self-start px-4"
  >
    {FILTER_OPTIONS.map(({ filter, label, icon, iconColor }) => (
      <Chip
        key={filter}
        label={label}
        icon={icon}
        iconColor={filter === value ? undefined : iconColor}
        isSelected={filter === value}
        onPress={() => onChange(filter)}
      />
    ))}
  </View>
);

export default MapFilterChips;
