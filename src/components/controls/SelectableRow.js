import { clsx } from "clsx";

import Icon from "../display/Icon";

import ListRow from "./ListRow";
import Touchable from "./Touchable";

/** A ListRow that is one option of a choice. `role` is "radio" or "checkbox". */
const SelectableRow = ({
  role,
  isSelected,
  disabled,
  onPress,
  ...rowProps
}) => (
  <Touchable
    role={role}
    aria-label={rowProps.title}
    aria-checked={isSelected}
    disabled={disabled}
    className={clsx(disabled && "opacity-40")}
    onPress={onPress}
  >
    <ListRow
      {...rowProps}
      trailing={
        <Icon
          name={isSelected ? "check-circle" : "circle"}
          size={24}
          tone={isSelected ? "accent" : "secondary"}
        />
      }
    />
  </Touchable>
);

export default SelectableRow;
