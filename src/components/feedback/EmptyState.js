import { clsx } from "clsx";
import { View } from "react-native";

import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import Button from "../controls/Button";
import Typography from "../display/Typography";

import IconCards from "./IconCards";

/** Says what belongs here and offers one `action`, a `{ label, onPress }`. `icon` is optional. */
const EmptyState = ({
  icon,
  secondaryIcon = "home",
  title,
  message,
  action,
}) => {
  const isCompact = useIsShortScreen();

  return (
    <View
      className={clsx(
        "grow items-center justify-center px-2",
        isCompact ? "py-3" : "py-10",
      )}
    >
      {icon ? (
        <IconCards
          icon={icon}
          secondaryIcon={secondaryIcon}
          isCompact={isCompact}
        />
      ) : null}
      <Typography role="heading" variant="heading" className="text-center">
        {title}
      </Typography>
      <Typography tone="secondary" className="mt-1 max-w-80 text-center">
        {message}
      </Typography>
      {action ? <Button {...action} className="mt-6 min-w-48" /> : null}
    </View>
  );
};

export default EmptyState;
