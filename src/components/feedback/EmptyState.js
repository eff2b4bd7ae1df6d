import { View } from "react-native";

import { COLORS, SHADOW_STYLE } from "../../constants/theme";
import Button from "../controls/Button";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const BACK_CARD_STYLE = { ...SHADOW_STYLE, transform: [{ rotate: "-9deg" }] };
const FRONT_CARD_STYLE = { ...SHADOW_STYLE, transform: [{ rotate: "7deg" }] };

const Illustration = ({ icon, secondaryIcon }) => (
  <View className="mb-7 flex-row items-center">
    <View
      className="h-28 w-24 items-center justify-center rounded-card bg-surface"
      style={BACK_CARD_STYLE}
    >
      <Icon name={secondaryIcon} size={32} tone="secondary" />
    </View>
    <View
      className="-ml-4 h-32 w-28 items-center justify-center rounded-card bg-accent-subtle"
      style={FRONT_CARD_STYLE}
    >
      <Icon name={icon} size={42} color={COLORS.accent.DEFAULT} />
    </View>
  </View>
);

/** Says what belongs here and offers one `action`, a `{ label, onPress }`. `icon` is optional. */
const EmptyState = ({
  icon,
  secondaryIcon = "home",
  title,
  message,
  action,
}) => (
  <View className="grow items-center justify-center px-2 py-10">
    {icon ? <Illustration icon={icon} secondaryIcon={secondaryIcon} /> : null}
    <Typography role="heading" variant="heading" className="text-center">
      {title}
    </Typography>
    <Typography tone="secondary" className="mt-1 max-w-80 text-center">
      {message}
    </Typography>
    {action ? <Button {...action} className="mt-6 min-w-48" /> : null}
  </View>
);

export default EmptyState;
