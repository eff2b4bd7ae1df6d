import { clsx } from "clsx";

import Touchable from "../controls/Touchable";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

/** A large tile while a visit has no photos, and a compact one beside its thumbnails. */
const AddPhotoButton = ({ icon, label, hint, isCompact, onPress }) => (
  <Touchable
    aria-label={label}
    className={clsx(
      "grow items-center bg-accent-subtle px-3",
      isCompact
        ? "min-h-target flex-row gap-2 rounded-input"
        : "min-h-24 basis-32 justify-center rounded-photo py-2",
    )}
    onPress={onPress}
  >
    <Icon name={icon} size={isCompact ? 18 : 24} tone="accent" />
    <Typography
      variant="small"
      weight="semibold"
      tone="accent"
      className={clsx(!isCompact && "mt-1.5")}
    >
      {label}
    </Typography>
    {isCompact ? null : (
      <Typography variant="caption" tone="muted" className="text-center">
        {hint}
      </Typography>
    )}
  </Touchable>
);

export default AddPhotoButton;
