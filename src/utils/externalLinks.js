import { Linking } from "react-native";

import { showToast } from "./toast";

export const openExternalLink = async (url) => {
  try {
    await Linking.openURL(url);
  } catch {
    showToast("No app on this phone can open that.", { icon: "alert-circle" });
  }
};
