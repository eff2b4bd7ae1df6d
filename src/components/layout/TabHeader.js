import { View } from "react-native";

import Typography from "../display/Typography";

/** The large title of a tab. `trailing` holds floating icon buttons. */
const TabHeader = ({ title, subtitle, trailing }) => (
  <View className="min-h-16 flex-row items-center gap-2.5 px-gutter pb-2 pt-3">
    <View className="flex-1">
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      {subtitle ? (
        <Typography variant="small" tone="secondary">
          {subtitle}
        </Typography>
      ) : null}
    </View>
    {trailing}
  </View>
);

export default TabHeader;
