import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

export const useIsNarrowScreen = () =>
  useWindowDimensions().width < MIN_REGULAR_WIDTH;
