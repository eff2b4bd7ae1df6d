import { useIsFocused, useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_RADIUS, COLORS } from "../../constants/theme";
import IconButton from "../controls/IconButton";
import Typography from "../display/Typography";

import Screen from "./Screen";
import ScrollContent from "./ScrollContent";

const TOOLBAR_HEIGHT = 60;
const SCRIM_COLORS = [`${COLORS.surface.media}80`, `${COLORS.surface.media}00`];

/**
 * A screen whose content overlaps a full-width `hero`, such as photos or a map. Its toolbar floats
 * over the hero, and turns solid and shows `title` once the hero has scrolled away.
 */
const HeroScreen = ({
  title,
  hero,
  isHeroPhoto = false,
  trailing,
  actions,
  onRefresh,
  children,
}) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const isOverPhoto = isHeroPhoto && !isCollapsed;

  const handleScroll = ({ nativeEvent: { contentOffset } }) =>
    setIsCollapsed(contentOffset.y + toolbarBottom > heroHeight - CARD_RADIUS);

  return (
    <Screen actions={actions}>
      {isOverPhoto && isFocused ? <StatusBar style="light" /> : null}
      <View
        className={clsx(
          "absolute inset-x-0 z-10 flex-row items-center gap-2 px-4",
          isCollapsed && "border-b border-surface-muted bg-surface",
        )}
        style={{ height: toolbarBottom, paddingTop: insets.top }}
      >
        {isOverPhoto ? (
          <LinearGradient
            colors={SCRIM_COLORS}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        <IconButton
          isFloating
          icon="chevron-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <View className="flex-1">
          {isCollapsed ? (
            <Typography
              aria-hidden
              weight="semibold"
              numberOfLines={1}
              className="text-center"
            >
              {title}
            </Typography>
          ) : null}
        </View>
        {trailing}
      </View>
      <ScrollContent
        className="grow"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onRefresh={onRefresh}
      >
        <View
          onLayout={({ nativeEvent }) =>
            setHeroHeight(nativeEvent.layout.height)
          }
        >
          {hero}
        </View>
        <View className="-mt-6 grow gap-5 rounded-t-card bg-surface px-gutter pt-5">
          {children}
        </View>
      </ScrollContent>
    </Screen>
  );
};

export default HeroScreen;
