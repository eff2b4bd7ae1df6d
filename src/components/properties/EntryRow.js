import { View } from "react-native";

import { COLORS } from "../../constants/theme";
import { useThumbnailSize } from "../../hooks/properties/useThumbnailSize";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { formatStreetLine } from "../../utils/addresses";
import { isVisited } from "../../utils/map/propertyEntries";
import Touchable from "../controls/Touchable";
import Icon from "../display/Icon";
import Typography from "../display/Typography";
import HouseDrawing from "../photos/HouseDrawing";
import VisitThumbnail from "../photos/VisitThumbnail";

import EntryScoreBadges from "./EntryScoreBadges";

const EntryThumbnail = ({ entry, size }) =>
  isVisited(entry) ? (
    <VisitThumbnail visit={entry.visits[0]} size={size} />
  ) : (
    <View className="overflow-hidden rounded-photo">
      <HouseDrawing size={size} palette={COLORS.rating} />
    </View>
  );

/** A property with the user's own score and the public one. */
const EntryRow = ({ entry, detail, onPress }) => {
  const isNarrowScreen = useIsNarrowScreen();
  const thumbnailSize = useThumbnailSize();
  return (
    <Touchable
      className="flex-row items-center gap-3.5 py-3"
      onPress={() => onPress(entry)}
    >
      <EntryThumbnail entry={entry} size={thumbnailSize} />
      <View className="flex-1">
        <Typography weight="semibold" numberOfLines={2}>
          {formatStreetLine(entry.property)}
        </Typography>
        {detail ? (
          <Typography variant="small" tone="secondary">
            {detail}
          </Typography>
        ) : null}
        <EntryScoreBadges entry={entry} />
      </View>
      {isNarrowScreen ? null : (
        <Icon name="chevron-right" size={18} tone="secondary" />
      )}
    </Touchable>
  );
};

export default EntryRow;
