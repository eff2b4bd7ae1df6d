import { useWindowDimensions } from "react-native";
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from "react-native-safe-area-context";

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Gives the app a phone's insets, and draws the status bar and home indicator in them. */
const SafeAreaProvider = ({ children }) => {
  const { width, height } = useWindowDimensions();
  const insets =
    height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <div
        aria-hidden
        className="system-bar"
        style={{ top: 0, height: insets.top }}
      >
        9:41 <i style={{ width: 24, height: 12 }} />
      </div>
      {insets.bottom > 0 ? (
        <div aria-hidden className="system-bar" style={{ bottom: 8 }}>
          <i style={{ width: 134, height: 5, margin: "auto" }} />
        </div>
      ) : null}
    </SafeAreaFrameContext>
  );
};

export default SafeAreaProvider;
