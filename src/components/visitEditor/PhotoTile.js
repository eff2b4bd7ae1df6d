import { ROOM_LABELS } from "../../constants/rooms";
import { describePhoto } from "../../utils/visits/photos";
import Touchable from "../controls/Touchable";
import PhotoImage from "../photos/PhotoImage";
import PhotoLabel from "../photos/PhotoLabel";

const PhotoTile = ({ photo, index, isCover, onPress }) => (
  <Touchable aria-label={describePhoto(photo, index)} onPress={onPress}>
    <PhotoImage
      photo={photo}
      size="thumbnail"
      className="h-24 w-24 rounded-photo"
    />
    {isCover ? (
      <PhotoLabel text="Cover" className="absolute left-1.5 top-1.5" />
    ) : null}
    {photo.room ? (
      <PhotoLabel
        text={ROOM_LABELS[photo.room]}
        className="absolute bottom-1.5 left-1.5"
      />
    ) : null}
  </Touchable>
);

export default PhotoTile;
