import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import IconButton from "../controls/IconButton";
import Typography from "../display/Typography";

/** The header of a pushed screen. An editor sets `isModal` for Close in place of Back. */
const StackHeader = ({
  title,
  subtitle,
  isModal = false,
  trailing,
  onBack,
}) => {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton
        icon={isModal ? "x" : "chevron-left"}
        label={isModal ? "Close" : "Back"}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title ? (
          <Typography
            role="heading"
            weight="semibold"
            numberOfLines={1}
            className="text-center"
          >
            {title}
          </Typography>
        ) : null}
        {subtitle ? (
          <Typography
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            className="text-center"
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View className="min-w-target flex-row">{trailing}</View>
    </View>
  );
};

export default StackHeader;
