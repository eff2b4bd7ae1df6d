import { clsx } from "clsx";
import { View } from "react-native";

import { getInitials } from "../../utils/text";

import Typography from "./Typography";

const Avatar = ({ name, isLarge = false }) => (
  <View
    aria-hidden
    className={clsx(
      "items-center justify-center rounded-full bg-accent-subtle",
      isLarge ? "h-20 w-20" : "h-target w-target",
    )}
  >
    <Typography
      variant={isLarge ? "title" : "body"}
      weight="semibold"
      tone="accent"
      allowFontScaling={false}
    >
      {getInitials(name) || "–"}
    </Typography>
  </View>
);

export default Avatar;
