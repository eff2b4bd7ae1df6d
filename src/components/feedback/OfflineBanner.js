import { clsx } from "clsx";
import { View } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const OfflineBanner = ({
  message = "Offline. Showing what's on this phone.",
  className,
}) => {
  const isOnline = useIsOnline();
  if (isOnline || message === null) return null;
  return (
    <View
      role="status"
      className={clsx(
        "flex-row items-center gap-2 rounded-input bg-surface-muted px-3 py-2",
        className,
      )}
    >
      <Icon name="wifi-off" size={14} tone="muted" />
      <Typography
        variant="caption"
        weight="medium"
        tone="muted"
        className="shrink"
      >
        {message}
      </Typography>
    </View>
  );
};

export default OfflineBanner;
