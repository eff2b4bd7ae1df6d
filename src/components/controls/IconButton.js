import { clsx } from "clsx";

import { SHADOW_STYLE } from "../../constants/theme";
import Icon from "../display/Icon";

import Touchable from "./Touchable";

/** A round button that shows only `icon`. Screen readers announce `label`. */
const IconButton = ({
  icon,
  label,
  tone,
  isFloating = false,
  className,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    className={clsx(
      "h-target w-target items-center justify-center rounded-full",
      isFloating && "bg-surface",
      className,
    )}
    style={isFloating ? SHADOW_STYLE : undefined}
    {...touchableProps}
  >
    <Icon name={icon} size={isFloating ? 20 : 24} tone={tone} />
  </Touchable>
);

export default IconButton;
