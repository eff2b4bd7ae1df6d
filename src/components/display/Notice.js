import { clsx } from "clsx";
import { View } from "react-native";

import { TONE_BACKGROUND_CLASSES } from "../../constants/theme";
import Touchable from "../controls/Touchable";

import Icon from "./Icon";
import Typography from "./Typography";

/** A tinted message. With `onPress` it is a button and shows a chevron. */
const Notice = ({
  icon,
  title,
  message,
  tone = "accent",
  onPress,
  className,
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      className={clsx(
        "min-h-target flex-row items-center gap-3 rounded-photo px-4 py-3",
        TONE_BACKGROUND_CLASSES[tone],
        className,
      )}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        {title ? (
          <Typography variant="small" weight="semibold">
            {title}
          </Typography>
        ) : null}
        <Typography variant="small" tone={title ? "muted" : tone}>
          {message}
        </Typography>
      </View>
      {onPress ? <Icon name="chevron-right" size={18} tone={tone} /> : null}
    </Container>
  );
};

export default Notice;
