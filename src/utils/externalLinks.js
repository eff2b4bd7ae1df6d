import { Linking } from "react-native";

import { showErrorToast } from "./toast";

export const openExternalLink = async (url) => {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast({ code: "link_unavailable" });
  }
};
