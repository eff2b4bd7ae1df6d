import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

export default {
  copyLink: (url) => setStringAsync(url),
  // Android ignores Share's `url` field, so the link travels as `message`.
  sendLink: (url) => Share.share({ message: url }),
};
