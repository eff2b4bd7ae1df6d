import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import { selectDate } from "../../dev/jest/selectDate";

import datePicker from "./datePicker";

it("is a dialog only on Android", () => {
  expect(datePicker.isDialog).toBe(
    Platform.select({ ios: false, android: true }),
  );
});

it("reports the selected date", async () => {
  const onChange = jest.fn();

  await selectDate(new Date(2027, 0, 3), () =>
    render(
      <datePicker.Calendar date={new Date(2027, 0, 9)} onChange={onChange} />,
    ),
  );

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 3));
});
