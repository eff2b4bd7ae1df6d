import { clsx } from "clsx";
import { View } from "react-native";

import { SHARE_TARGETS } from "../../constants/sharing";
import { TONE_BACKGROUND_CLASSES } from "../../constants/theme";
import Icon from "../display/Icon";

const PUBLIC_TARGET_TYPES = ["review", "property", "agent"];

const ShareTargetIcon = ({ targetType }) => {
  const tone = PUBLIC_TARGET_TYPES.includes(targetType) ? "rating" : "accent";
  return (
    <View
      className={clsx(
        "h-12 w-12 items-center justify-center rounded-photo",
        TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      <Icon name={SHARE_TARGETS[targetType].icon} size={22} tone={tone} />
    </View>
  );
};

export default ShareTargetIcon;
