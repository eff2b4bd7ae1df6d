import { clsx } from "clsx";
import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

const VERTICAL_PADDING = 12;
const POSITION_STYLE = { position: "absolute", left: 0, right: 0, bottom: 0 };
const IS_BLUR_SUPPORTED = Platform.OS !== "android";

/** The frosted bar that holds a screen's main actions. It rises with the keyboard. */
const ActionBar = ({ safeAreaInset, onHeightChange, children }) => {
  const paddingBottom = Math.max(safeAreaInset, VERTICAL_PADDING);
  return (
    <KeyboardStickyView
      style={POSITION_STYLE}
      offset={{ opened: paddingBottom - VERTICAL_PADDING }}
    >
      {IS_BLUR_SUPPORTED ? (
        <BlurView tint="light" intensity={80} style={StyleSheet.absoluteFill} />
      ) : null}
      <View
        className={clsx(
          "flex-row flex-wrap items-center gap-2.5 border-t border-surface-muted px-gutter",
          IS_BLUR_SUPPORTED ? "bg-surface/70" : "bg-surface/95",
        )}
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom }}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
};

export default ActionBar;
