import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import Touchable from "../controls/Touchable";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

// Clears both the tab bar and an action bar.
const BOTTOM_OFFSET = 84;

const ToastMessage = ({
  text1: message,
  props: { icon, action },
  isVisible,
  hide,
}) => {
  const handleActionPress = () => {
    hide();
    action.onPress();
  };

  return (
    <View className="w-full px-4" aria-hidden={!isVisible}>
      <View
        role="alert"
        className="min-h-12 flex-row items-center gap-3 rounded-photo bg-surface-inverse px-4"
      >
        <Icon name={icon} size={18} tone="inverse" />
        <Typography variant="small" tone="inverse" className="flex-1 py-3">
          {message}
        </Typography>
        {action && isVisible ? (
          <Touchable
            className="min-h-target min-w-target items-center justify-center"
            onPress={handleActionPress}
          >
            <Typography variant="small" weight="bold" tone="inverse">
              {action.label}
            </Typography>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
};

// The library's own `avoidKeyboard` does nothing on Android, and covers the action bar on iOS.
const KeyboardAwareToast = (toastProps) => (
  <KeyboardStickyView
    style={{ width: "100%" }}
    offset={{ opened: useSafeAreaInsets().bottom }}
  >
    <ToastMessage {...toastProps} />
  </KeyboardStickyView>
);

// The library renders its "success" type, off screen, until the first toast is shown.
const TOAST_CONFIG = {
  success: () => null,
  message: (toast) => <KeyboardAwareToast {...toast} />,
};

const ToastHost = () => (
  <Toast
    config={TOAST_CONFIG}
    position="bottom"
    avoidKeyboard={false}
    bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
  />
);

export default ToastHost;
