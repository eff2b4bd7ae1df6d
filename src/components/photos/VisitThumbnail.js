import { View } from "react-native";

import { getCoverPhoto } from "../../utils/visits/photos";

import HouseDrawing from "./HouseDrawing";
import PhotoImage from "./PhotoImage";

/** A visit's cover photo, or a drawing if it has none. */
const VisitThumbnail = ({ visit, size = 72 }) => {
  const photo = getCoverPhoto(visit);

  return (
    <View
      className="overflow-hidden rounded-photo"
      style={{ width: size, height: size }}
    >
      {photo ? (
        <PhotoImage photo={photo} size="thumbnail" className="flex-1" />
      ) : (
        <HouseDrawing size={size} />
      )}
    </View>
  );
};

export default VisitThumbnail;
