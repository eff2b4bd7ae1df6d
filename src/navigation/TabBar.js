import { View } from "react-native";

import Touchable from "../components/controls/Touchable";
import Icon from "../components/display/Icon";
import Typography from "../components/display/Typography";

const MAX_BADGE_COUNT = 9;

const TabBadge = ({ count }) => (
  <View className="absolute left-1/2 top-0.5 ml-0.5 min-w-5 items-center rounded-full border-2 border-surface bg-accent px-1">
    <Typography
      variant="caption"
      weight="bold"
      tone="inverse"
      allowFontScaling={false}
    >
      {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
    </Typography>
  </View>
);

const TabButton = ({ title, icon, badgeCount, isSelected, onPress }) => {
  const tone = isSelected ? "default" : "secondary";
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount ? `${title}, ${badgeCount} new` : title}
      aria-selected={isSelected}
      className="min-h-button flex-1 items-center gap-1 pb-1 pt-2"
      onPress={onPress}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Typography
        variant="caption"
        tone={tone}
        weight={isSelected ? "semibold" : "regular"}
        numberOfLines={1}
        allowFontScaling={false}
        className="tracking-tight"
      >
        {title}
      </Typography>
      {badgeCount ? <TabBadge count={badgeCount} /> : null}
    </Touchable>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const handlePress = (route) => {
    navigation.emit({
      type: "tabPress",
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      className="flex-row border-t border-surface-muted bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title, icon, tabBarBadge } = descriptors[route.key].options;
        return (
          <TabButton
            key={route.key}
            title={title}
            icon={icon}
            badgeCount={tabBarBadge}
            isSelected={index === state.index}
            onPress={() => handlePress(route)}
          />
        );
      })}
    </View>
  );
};

export default TabBar;
