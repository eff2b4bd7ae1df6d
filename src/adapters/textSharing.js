import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

export default {
  copyText: (text) => setStringAsync(text),
  // Android ignores Share's `url` field, so a link is sent as `message` too.
  shareText: (text) => Share.share({ message: text }),
};
