import { clsx } from "clsx";
import { ActivityIndicator, View } from "react-native";

import { COLORS, TONE_BACKGROUND_CLASSES } from "../../constants/theme";
import ListRow from "../controls/ListRow";
import Icon from "../display/Icon";

const IconRow = ({ icon, tone = "muted", isLoading = false, ...rowProps }) => (
  <ListRow
    leading={
      <View
        className={clsx(
          "h-10 w-10 items-center justify-center rounded-full",
          TONE_BACKGROUND_CLASSES[tone],
        )}
      >
        {isLoading ? (
          <ActivityIndicator
            aria-label="Opening"
            color={COLORS.accent.DEFAULT}
          />
        ) : (
          <Icon name={icon} size={18} tone={tone} />
        )}
      </View>
    }
    hasChevron={false}
    hasDivider
    {...rowProps}
  />
);

export default IconRow;
