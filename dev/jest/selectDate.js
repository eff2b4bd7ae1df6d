import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Calls `openPicker`, then answers with `date` as the platform's native date picker would. */
export const selectDate = async (date, openPicker) => {
  if (Platform.OS === "android") {
    mockAndroidDialogDateChange(date);
    await openPicker();
    await act(async () => {});
    return;
  }
  await openPicker();
  fireEvent(screen.UNSAFE_getByProps({ displayIOS: "inline" }), "change", {
    nativeEvent: { timestamp: date.getTime() },
  });
};
