import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Linking } from "react-native";

// A canceled or failed result has no assets, and there may be no pending result at all.
const getAssetUris = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

/** The system's camera and photo library. Photos are URIs of files in a purgeable cache. */
export default {
  requestCameraPermission: async () =>
    (await requestCameraPermissionsAsync()).granted,
  openPermissionSettings: () => Linking.openSettings(),
  pickFromCamera: async () =>
    getAssetUris(await launchCameraAsync({ mediaTypes: "images" })),
  // The system picker returns only what the user selects, so it needs no permission.
  pickFromLibrary: async (maxCount) =>
    getAssetUris(
      await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    ),
  /** Returns, once, what was picked while Android had killed the app behind the picker. */
  getPendingUris: async () => getAssetUris(await getPendingResultAsync()),
};
