import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { COLORS } from "../constants/theme";

const IS_DIALOG = Platform.OS === "android";

const Calendar = ({ date, onChange, onDismiss }) => (
  <DateTimePicker
    mode="date"
    display={IS_DIALOG ? "default" : "inline"}
    value={date}
    accentColor={COLORS.accent.DEFAULT}
    themeVariant="light"
    onValueChange={(_event, selectedDate) => onChange(selectedDate)}
    onDismiss={onDismiss}
  />
);

/** On Android, mounting `Calendar` opens a dialog that answers once. On iOS it is an inline view. */
export default { isDialog: IS_DIALOG, Calendar };
