import { View } from "react-native";

import { getCoverPhoto } from "../../utils/visits";

import HouseDrawing from "./HouseDrawing";
import PhotoImage from "./PhotoImage";

/** A visit's cover photo, or a drawing if it has none. `getPhotoUrl` is for a partner's visit. */
const VisitThumbnail = ({ visit, size = 72, getPhotoUrl }) => {
  const photo = getCoverPhoto(visit);

  return (
    <View
      className="overflow-hidden rounded-photo"
      style={{ width: size, height: size }}
    >
      {photo ? (
        <PhotoImage
          photo={photo}
          size="thumbnail"
          url={getPhotoUrl?.(photo)}
          className="flex-1"
        />
      ) : (
        <HouseDrawing size={size} />
      )}
    </View>
  );
};

export default VisitThumbnail;
