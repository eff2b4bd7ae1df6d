import { View } from "react-native";

import HouseDrawing from "./HouseDrawing";

/** The hero of a HeroScreen that has neither a photo nor a map. */
const HeroPlaceholder = () => (
  <View className="h-56 justify-end bg-accent-subtle">
    <HouseDrawing size={176} width="100%" />
  </View>
);

export default HeroPlaceholder;
