import { clsx } from "clsx";
import { View } from "react-native";

import { COLORS } from "../../constants/theme";
import { formatStreetLine } from "../../utils/addresses";
import { isVisited } from "../../utils/propertyEntries";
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
const EntryRow = ({
  entry,
  detail,
  thumbnailSize = 72,
  className = "py-2.5",
  onPress,
}) => (
  <Touchable
    className={clsx("flex-row items-center gap-3.5", className)}
    onPress={() => onPress(entry)}
  >
    <EntryThumbnail entry={entry} size={thumbnailSize} />
    <View className="flex-1">
      <Typography weight="semibold" numberOfLines={2}>
        {formatStreetLine(entry.property)}
      </Typography>
      {detail ? (
        <Typography variant="small" tone="secondary" numberOfLines={1}>
          {detail}
        </Typography>
      ) : null}
      <EntryScoreBadges entry={entry} />
    </View>
    <Icon name="chevron-right" size={18} tone="secondary" />
  </Touchable>
);

export default EntryRow;
