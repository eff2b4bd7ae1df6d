import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import photoPicker from "./photoPicker";

jest.mock("expo-image-picker");

const PICKED_RESULT = {
  canceled: false,
  assets: [{ uri: "file:///cache/1.heic" }],
};

it("reports a denied camera", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
  });

  expect(await photoPicker.requestCameraPermission()).toBe(false);
});

it("limits the library to images and to the remaining count", async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await photoPicker.pickFromLibrary(4);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      selectionLimit: 4,
    }),
  );
});

it.each([
  ["a photo", PICKED_RESULT, ["file:///cache/1.heic"]],
  ["a cancellation", { canceled: true, assets: null }, []],
])("reads %s from the system camera", async (_name, result, expectedUris) => {
  launchCameraAsync.mockResolvedValue(result);

  expect(await photoPicker.pickFromCamera()).toEqual(expectedUris);
});

it.each([
  ["a photo", PICKED_RESULT, ["file:///cache/1.heic"]],
  ["an error", { code: "ERR_FAILED_TO_PICK_MEDIA", message: "Failed" }, []],
  ["nothing", null, []],
])("reads %s as the pending result", async (_name, result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingUris()).toEqual(expectedUris);
});
