import { showToast } from "../../../src/utils/toast";
import { getDeviceSettings } from "../deviceSettings";

const chooseFiles = ({ isMultiple }) =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "image/*";
    input.multiple = isMultiple;
    input.onchange = () =>
      resolve([...input.files].map((file) => URL.createObjectURL(file)));
    input.oncancel = () => resolve([]);
    input.click();
  });

/** The browser's file dialog stands in for both the system camera and the photo library. */
export default {
  requestCameraPermission: async () => !getDeviceSettings().isCameraDenied,
  openPermissionSettings: () =>
    showToast("A phone opens its Settings app.", { icon: "settings" }),
  pickFromCamera: () => chooseFiles({ isMultiple: false }),
  pickFromLibrary: () => chooseFiles({ isMultiple: true }),
  getPendingUris: async () => [],
};
