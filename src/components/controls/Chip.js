import { clsx } from "clsx";

import Icon from "../display/Icon";
import Typography from "../display/Typography";

import ScalingTouchable from "./ScalingTouchable";

/** A small action or, when `isSelected` is given, one option of a choice. */
const Chip = ({
  label,
  icon,
  iconColor,
  isSelected,
  isOnMedia = false,
  ...touchableProps
}) => {
  // The selected chip contrasts with the screen, which is black behind a camera or photo.
  const isDark = isOnMedia ? !isSelected : isSelected;
  const tone = isDark ? "inverse" : "default";
  return (
    <ScalingTouchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={label}
      className="min-h-target min-w-target py-1"
      contentClassName={clsx(
        "min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5",
        isDark
          ? "border-surface-inverse bg-surface-inverse"
          : "border-stroke bg-surface",
      )}
      {...touchableProps}
    >
      {icon ? (
        <Icon name={icon} size={15} tone={tone} color={iconColor} />
      ) : null}
      <Typography variant="small" weight="medium" tone={tone}>
        {label}
      </Typography>
    </ScalingTouchable>
  );
};

export default Chip;
