// React Native functions that react-native-web lacks.
import { BackHandler, TextInput } from "react-native";

TextInput.State.currentlyFocusedInput = () =>
  TextInput.State.currentlyFocusedField();

// Escape acts as Android's back button: the newest handler that returns true consumes it.
const backHandlers = new Set();

BackHandler.addEventListener = (_eventName, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
};

window.addEventListener("keyup", ({ key }) => {
  if (key === "Escape")
    [...backHandlers].reverse().some((handler) => handler());
});
