import { clsx } from "clsx";
import { Pressable } from "react-native";

/** The base of every control: a button by default, dimmed while pressed. */
const Touchable = ({ className, ...pressableProps }) => (
  <Pressable
    role="button"
    className={clsx("active:opacity-60", className)}
    {...pressableProps}
  />
);

export default Touchable;
