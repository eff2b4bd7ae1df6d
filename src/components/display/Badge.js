import { clsx } from "clsx";
import { View } from "react-native";

import { TONE_BACKGROUND_CLASSES } from "../../constants/theme";

import Icon from "./Icon";
import Typography from "./Typography";

const Badge = ({ label, icon, tone = "muted", className }) => (
  <View
    className={clsx(
      "max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1",
      TONE_BACKGROUND_CLASSES[tone],
      className,
    )}
  >
    {icon ? <Icon name={icon} size={12} tone={tone} /> : null}
    <Typography
      variant="caption"
      weight="semibold"
      tone={tone}
      className="shrink"
    >
      {label}
    </Typography>
  </View>
);

export default Badge;
