import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { getErrorIcon, getErrorMessage } from "./errors";

/** Shows `message` briefly. `action` is an optional `{ label, onPress }`, such as Undo. */
export const showToast = (message, { icon = "check", action } = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "message",
    text1: message,
    props: { icon, action },
    visibilityTime: action ? 7000 : 4000,
  });
};

export const hideToast = () => Toast.hide();

export const showErrorToast = (error) =>
  showToast(getErrorMessage(error), { icon: getErrorIcon(error) });
