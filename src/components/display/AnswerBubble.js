import { View } from "react-native";

import Icon from "./Icon";
import Typography from "./Typography";

const AnswerBubble = ({ icon, byline, text }) => (
  <View className="gap-1 rounded-photo rounded-tl-bar bg-accent-subtle px-3.5 py-3">
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={13} tone="accent" />
      <Typography
        variant="caption"
        weight="semibold"
        tone="accent"
        className="shrink"
      >
        {byline}
      </Typography>
    </View>
    <Typography variant="small" selectable>
      {text}
    </Typography>
  </View>
);

export default AnswerBubble;
