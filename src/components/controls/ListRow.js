import { clsx } from "clsx";
import { View } from "react-native";

import Icon from "../display/Icon";
import Typography from "../display/Typography";

import Touchable from "./Touchable";

/** A row of a menu or list. `leading` replaces `icon`; `trailing` precedes the chevron. */
const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  tone,
  onPress,
  hasChevron = Boolean(onPress),
  hasDivider = false,
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      className={clsx(
        "min-h-button flex-row items-center gap-3 py-3",
        hasDivider && "border-b border-surface-muted",
      )}
    >
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Typography weight="medium" tone={tone}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="small" tone="secondary">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing}
      {hasChevron ? (
        <Icon name="chevron-right" size={18} tone="secondary" />
      ) : null}
    </Container>
  );
};

export default ListRow;
