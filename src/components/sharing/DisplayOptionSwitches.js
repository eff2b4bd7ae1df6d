import { View } from "react-native";

import { DISPLAY_OPTIONS } from "../../constants/sharing";
import SwitchRow from "../controls/SwitchRow";

const DisplayOptionSwitches = ({ options, onChange }) => (
  <View className="-my-2">
    {DISPLAY_OPTIONS.map(({ key, label }) => (
      <SwitchRow
        key={key}
        title={label}
        value={options[key]}
        onChange={(value) => onChange({ ...options, [key]: value })}
      />
    ))}
  </View>
);

export default DisplayOptionSwitches;
