import Feather from "@expo/vector-icons/Feather";
import Svg, { Path } from "react-native-svg";

import { TONE_COLORS } from "../../constants/theme";

const STAR_PATH =
  "M12 2.5l2.9 6.1 6.6.9-4.8 4.7 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6-4.8-4.7 6.6-.9z";

/** A decorative icon. `name` is a Feather name, or "star-filled", which Feather lacks. */
const Icon = ({
  name,
  size = 20,
  tone = "default",
  color = TONE_COLORS[tone],
}) =>
  name === "star-filled" ? (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={STAR_PATH}
        fill={color}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  ) : (
    <Feather name={name} size={size} color={color} aria-hidden />
  );

export default Icon;
