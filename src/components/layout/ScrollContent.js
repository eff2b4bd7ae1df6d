import { useContext } from "react";
import { RefreshControl, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { GUTTER_WIDTH } from "../../constants/theme";
import BottomInsetContext from "../../contexts/BottomInsetContext";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";

/** A screen's scrolling body. It keeps the focused field clear of the keyboard and action bar. */
const ScrollContent = ({
  onRefresh,
  className = "gap-6 px-gutter pt-3",
  children,
  ...scrollProps
}) => {
  const bottomSpace = useContext(BottomInsetContext) + GUTTER_WIDTH;
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomSpace}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomSpace }}
      refreshControl={
        onRefresh ? <RefreshControl {...refreshProps} /> : undefined
      }
      {...scrollProps}
    >
      <View className={className}>{children}</View>
    </KeyboardAwareScrollView>
  );
};

export default ScrollContent;
