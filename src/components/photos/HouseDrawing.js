import Svg, { Circle, Path, Rect } from "react-native-svg";

import { COLORS } from "../../constants/theme";

const { accent, rating, surface } = COLORS;

// The sky and the ground extend past the view box, so that they fill any `width`.
const FULL_WIDTH = { x: -360, width: 792 };

/** A house with its porch light on, in one of the theme's color families. */
const HouseDrawing = ({ size, width = size, palette = accent }) => (
  <Svg width={width} height={size} viewBox="0 0 72 72" aria-hidden>
    <Rect {...FULL_WIDTH} height={72} fill={palette.subtle} />
    <Circle cx={58} cy={15} r={6} fill={surface.DEFAULT} />
    <Circle cx={59} cy={47} r={11} fill={palette.muted} />
    <Circle cx={12} cy={53} r={8} fill={palette.muted} />
    <Path d="M19 34 36 19l17 15v24H19Z" fill={surface.DEFAULT} />
    <Rect x={45} y={19} width={5} height={10} rx={1} fill={palette.strong} />
    <Path
      d="M15 36 36 17l21 19"
      fill="none"
      stroke={palette.strong}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    <Circle cx={36} cy={31} r={2.5} fill={palette.muted} />
    <Path d="M24 58V45a4.5 4.5 0 0 1 9 0v13Z" fill={palette.DEFAULT} />
    <Rect x={38} y={41} width={10} height={10} rx={1.5} fill={rating.DEFAULT} />
    <Path d="M43 41v10m-5-5h10" stroke={surface.DEFAULT} />
    <Rect {...FULL_WIDTH} y={58} height={14} fill={palette.muted} />
    <Path d="M24 58h9l3 14H19Z" fill={palette.subtle} />
  </Svg>
);

export default HouseDrawing;
