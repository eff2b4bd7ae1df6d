import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import Camera from "./Camera";

const getViewProps = () => screen.UNSAFE_getByType(CameraView).props;

it("resolves a capture to the URI of its file", async () => {
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue({
    uri: "file:///cache/1.jpg",
    width: 4032,
    height: 3024,
  });
  const ref = createRef();
  render(<Camera ref={ref} />);

  expect(await ref.current.takePhoto()).toBe("file:///cache/1.jpg");
});

it("opens the camera without audio", () => {
  render(<Camera />);

  expect(getViewProps()).toMatchObject({ mode: "picture", mute: true });
});

it.each([
  [true, "on"],
  [false, "off"],
])("maps isFlashOn %p to the flash mode %p", (isFlashOn, expectedMode) => {
  render(<Camera isFlashOn={isFlashOn} />);

  expect(getViewProps().flash).toBe(expectedMode);
});

it.each([
  ["onCameraReady", "onReady"],
  ["onMountError", "onError"],
])("reports %s through %s", (eventName, propName) => {
  const listener = jest.fn();
  render(<Camera {...{ [propName]: listener }} />);

  getViewProps()[eventName]();

  expect(listener).toHaveBeenCalledTimes(1);
});
