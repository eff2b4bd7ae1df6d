import { Linking, Platform } from "react-native";

import directions from "./directions";

it("opens the platform's maps scheme with the destination escaped", async () => {
  await directions.openDirections("240 Central Ave #4");

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "maps:?daddr=240%20Central%20Ave%20%234",
      android: "geo:0,0?q=240%20Central%20Ave%20%234",
    }),
  );
});
