import { clsx } from "clsx";
import { View } from "react-native";

import Typography from "../display/Typography";

/** A question or an answer under its `byline`. The user's own is green and on the right. */
const MessageBubble = ({ text, byline, isOwn = false }) => (
  <View className={clsx("gap-2", isOwn ? "ml-8 items-end" : "items-start")}>
    {byline}
    <View
      className={clsx(
        "max-w-full rounded-card px-4 py-3",
        isOwn
          ? "rounded-tr-bar bg-accent-subtle"
          : "rounded-tl-bar bg-surface-muted",
      )}
    >
      <Typography selectable>{text}</Typography>
    </View>
  </View>
);

export default MessageBubble;
