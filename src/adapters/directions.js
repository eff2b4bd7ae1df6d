import { Linking, Platform } from "react-native";

const URL_PREFIX = Platform.select({
  ios: "maps:?daddr=",
  android: "geo:0,0?q=",
});

export default {
  /** Opens the phone's maps app at `destination`, an address or "lat,lng". Rejects if none is installed. */
  openDirections: (destination) =>
    Linking.openURL(URL_PREFIX + encodeURIComponent(destination)),
};
