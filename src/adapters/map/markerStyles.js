import { COLORS } from "../../constants/theme";

const DARK_TEXT = { textColor: COLORS.foreground.DEFAULT, textOffsetX: 0 };
const LIGHT_TEXT = { textColor: COLORS.foreground.inverse, textOffsetX: 0 };

export const MARKER_TEXT_SIZE = 14;

/** The style of each marker `appearance`. `npm run generate:markers` draws the images. */
export const MARKER_STYLES = {
  userPosition: {
    image: require("../../../assets/markers/userPosition.png"),
    ...DARK_TEXT,
  },
  group: { image: require("../../../assets/markers/group.png"), ...DARK_TEXT },
  visitedGroup: {
    image: require("../../../assets/markers/visitedGroup.png"),
    ...DARK_TEXT,
  },
  reviewed: {
    image: require("../../../assets/markers/reviewed.png"),
    ...DARK_TEXT,
    textOffsetX: 8,
  },
  unscored: {
    image: require("../../../assets/markers/unscored.png"),
    ...LIGHT_TEXT,
  },
  visited: {
    image: require("../../../assets/markers/visited.png"),
    ...LIGHT_TEXT,
    textOffsetX: 8,
  },
  visitedAndReviewed: {
    image: require("../../../assets/markers/visitedAndReviewed.png"),
    ...LIGHT_TEXT,
    textOffsetX: 16,
  },
  selection: {
    image: require("../../../assets/markers/selection.png"),
    ...LIGHT_TEXT,
  },
};
