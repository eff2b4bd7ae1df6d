import { clsx } from "clsx";

import Icon from "../display/Icon";

import ListRow from "./ListRow";
import Touchable from "./Touchable";

/** One option of a choice that needs a sentence of explanation. */
const OptionCard = ({
  icon,
  title,
  subtitle,
  isSelected,
  hasChevron = false,
  onPress,
}) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    className={clsx(
      "rounded-photo border-2 px-4",
      isSelected ? "border-accent" : "border-surface-muted",
    )}
  >
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={isSelected ? <Icon name="check-circle" tone="accent" /> : null}
      hasChevron={hasChevron}
    />
  </Touchable>
);

export default OptionCard;
