import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import Touchable from "../controls/Touchable";
import Typography from "../display/Typography";
import PhotoImage from "../photos/PhotoImage";

const RoomPhoto = ({ label, visit, photo }) => {
  const navigation = useNavigation();
  if (!photo) {
    return (
      <View className="flex-1 items-center justify-center rounded-photo bg-surface-subtle">
        <Typography variant="caption" tone="muted">
          No photo
        </Typography>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label} at ${formatStreetLine(visit.property)}`}
      className="flex-1"
      onPress={() =>
        navigation.navigate("PhotoViewer", {
          visitId: visit.id,
          photoId: photo.id,
        })
      }
    >
      <PhotoImage
        photo={photo}
        size="thumbnail"
        className="h-24 rounded-photo"
      />
    </Touchable>
  );
};

/** One row of `buildRoomRows`, whose photos are in the order of `visits`. */
const RoomPhotoRow = ({ row: { label, photos }, visits }) => (
  <View className="gap-1.5 pt-3">
    <Typography variant="caption" tone="secondary">
      {label}
    </Typography>
    <View className="flex-row gap-2">
      {visits.map((visit, index) => (
        <RoomPhoto
          key={visit.id}
          label={label}
          visit={visit}
          photo={photos[index]}
        />
      ))}
    </View>
  </View>
);

export default RoomPhotoRow;
