import { clsx } from "clsx";
import { View } from "react-native";

import { SHADOW_STYLE } from "../../constants/theme";
import IconButton from "../controls/IconButton";
import Icon from "../display/Icon";

import BaseTextInput from "./BaseTextInput";

const SearchField = ({
  placeholder,
  value,
  onChangeText,
  className,
  ...inputProps
}) => (
  <View
    className={clsx(
      "flex-row items-center gap-2.5 rounded-full bg-surface pl-4 pr-1",
      className,
    )}
    style={SHADOW_STYLE}
  >
    <Icon name="search" />
    <BaseTextInput
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      className="min-h-12 text-input"
      {...inputProps}
    />
    {value ? (
      <IconButton
        icon="x"
        label="Clear search"
        tone="secondary"
        onPress={() => onChangeText("")}
      />
    ) : null}
  </View>
);

export default SearchField;
