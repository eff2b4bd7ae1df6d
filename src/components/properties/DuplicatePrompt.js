import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import {
  computeDistanceMeters,
  formatDistance,
} from "../../utils/map/geometry";
import { isReviewed, isVisited } from "../../utils/map/propertyEntries";
import { formatCount, joinDetails } from "../../utils/text";
import Button from "../controls/Button";
import Typography from "../display/Typography";

const describeDistance = (meters) =>
  meters < 1 ? "Right here" : `${formatDistance(meters)} away`;

const describeDuplicate = (entry, point) =>
  joinDetails(
    describeDistance(computeDistanceMeters(point, entry.property)),
    isReviewed(entry) && formatCount(entry.property.reviewCount, "review"),
    isVisited(entry) && "visited",
  );

const DuplicatePrompt = ({ entries, point, confirmLabel, onSelect }) => (
  <View className="gap-3 rounded-photo bg-surface-subtle p-4">
    <Typography role="heading" weight="semibold">
      Is this the same home?
    </Typography>
    {entries.map((entry) => (
      <View key={entry.key} className="flex-row flex-wrap items-center gap-2">
        <View className="grow basis-28">
          <Typography variant="small" weight="medium">
            {formatStreetLine(entry.property)}
          </Typography>
          <Typography variant="caption" tone="muted">
            {describeDuplicate(entry, point)}
          </Typography>
        </View>
        <Button
          label={confirmLabel}
          aria-label={`${confirmLabel}: ${formatStreetLine(entry.property)}`}
          variant="secondary"
          isCompact
          onPress={() => onSelect(entry.property)}
        />
      </View>
    ))}
  </View>
);

export default DuplicatePrompt;
