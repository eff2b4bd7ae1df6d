import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER_WIDTH } from "../../constants/theme";
import InsideSheetContext from "../../contexts/InsideSheetContext";
import { useBackButton } from "../../hooks/useBackButton";
import { hideToast } from "../../utils/toast";
import Typography from "../display/Typography";

// Keeps VoiceOver out of the screen behind. A native View ignores `aria-modal`.
const Container = ({ children }) => (
  <View
    accessibilityViewIsModal
    pointerEvents="box-none"
    style={StyleSheet.absoluteFill}
  >
    {children}
  </View>
);

const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.35}
    accessibilityLabel="Dismiss"
  />
);

// The library's own background and handle announce themselves as sliders.
const Background = ({ style }) => (
  <View style={style} className="rounded-t-card bg-surface" />
);

const Handle = () => (
  <View className="my-2.5 h-1 w-11 self-center rounded-full bg-stroke-input" />
);

/**
 * A bottom sheet that is open for as long as it is mounted. `onClose` asks the parent to unmount
 * it, after a swipe, a tap outside or Android's back button.
 */
const Sheet = ({ title, subtitle, onClose, children }) => {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // Either one would cover the sheet's controls.
    Keyboard.dismiss();
    hideToast();
    sheetRef.current.present();
  }, []);

  useBackButton(onClose);

  const handleDismiss = () => {
    // The closing animation also ends here after an unmount, when the parent already knows.
    if (sheetRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={sheetRef}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default the sheet is one element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-4 px-gutter pt-1"
          style={{ paddingBottom: Math.max(insets.bottom, GUTTER_WIDTH) }}
        >
          <View className="gap-1">
            <Typography role="heading" variant="subtitle">
              {title}
            </Typography>
            {subtitle ? (
              <Typography variant="small" tone="secondary">
                {subtitle}
              </Typography>
            ) : null}
          </View>
          <InsideSheetContext value>{children}</InsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

export default Sheet;
