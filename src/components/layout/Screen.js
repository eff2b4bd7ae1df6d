import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import BottomInsetContext from "../../contexts/BottomInsetContext";
import OfflineBanner from "../feedback/OfflineBanner";

import ActionBar from "./ActionBar";

/**
 * The frame of every screen: `header`, the offline banner, `children`, and `actions` in a bar at
 * the bottom. Without a `header`, the content starts under the status bar and has no banner.
 * An `offlineMessage` of null also hides the banner.
 */
const Screen = ({ header, actions, offlineMessage, children }) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const safeAreaInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View className="flex-1 bg-surface">
      {header ? (
        <View style={{ paddingTop: insets.top }}>
          {header}
          <OfflineBanner message={offlineMessage} className="mx-gutter mb-2" />
        </View>
      ) : null}
      <BottomInsetContext value={actions ? actionBarHeight : safeAreaInset}>
        {children}
      </BottomInsetContext>
      {actions ? (
        <ActionBar
          safeAreaInset={safeAreaInset}
          onHeightChange={setActionBarHeight}
        >
          {actions}
        </ActionBar>
      ) : null}
    </View>
  );
};

export default Screen;
