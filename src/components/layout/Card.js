import { clsx } from "clsx";
import { View } from "react-native";

import { SHADOW_STYLE } from "../../constants/theme";
import Touchable from "../controls/Touchable";

/** A raised surface. With `onPress` it is one button, so it must not contain another. */
const Card = ({ onPress, className, ...containerProps }) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      className={clsx("rounded-card bg-surface p-4", className)}
      style={SHADOW_STYLE}
      {...containerProps}
    />
  );
};

export default Card;
