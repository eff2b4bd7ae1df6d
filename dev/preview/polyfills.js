// React Native functions that react-native-web lacks.
import { BackHandler, TextInput, UIManager } from "react-native";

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

// On a phone, measureLayout ignores scrolling. The draggable list relies on that.
const sumOffsets = (node, property) =>
  node ? node[property] + sumOffsets(node.offsetParent, property) : 0;

UIManager.measureLayout = (node, relativeNode, _onFail, onSuccess) =>
  onSuccess(
    sumOffsets(node, "offsetLeft") - sumOffsets(relativeNode, "offsetLeft"),
    sumOffsets(node, "offsetTop") - sumOffsets(relativeNode, "offsetTop"),
    node.offsetWidth,
    node.offsetHeight,
  );
