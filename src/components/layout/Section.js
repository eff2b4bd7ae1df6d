import { clsx } from "clsx";
import { View } from "react-native";

import Typography from "../display/Typography";

/** A heading over `children`. `detail` is short text at the right, such as "7 of 30". */
const Section = ({ title, detail, className, children }) => (
  <View className={clsx("gap-3", className)}>
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Typography role="heading" variant="heading" className="shrink">
        {title}
      </Typography>
      {detail ? (
        <Typography variant="small" tone="secondary">
          {detail}
        </Typography>
      ) : null}
    </View>
    {children}
  </View>
);

export default Section;
