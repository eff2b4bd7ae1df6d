import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";

import { ROOM_LABELS } from "../../constants/rooms";
import { formatStreetLine } from "../../utils/addresses";
import { listIds } from "../../utils/lists";
import IconButton from "../controls/IconButton";
import Typography from "../display/Typography";

import MediaScreen from "./MediaScreen";
import PhotoGallery from "./PhotoGallery";
import ThumbnailSelector from "./ThumbnailSelector";

/** Shows `photos` of `property` full screen, at `photo`. `onPhotoChange` receives a photo's id. */
const PhotoViewer = ({ property, photos, photo, trailing, onPhotoChange }) => {
  const navigation = useNavigation();
  const galleryRef = useRef(null);
  const photoIndex = photos.indexOf(photo);

  const handleIndexChange = (index) => onPhotoChange(photos[index].id);

  const handleThumbnailSelect = (index) => {
    handleIndexChange(index);
    galleryRef.current.setIndex(index);
  };

  return (
    <MediaScreen
      title={ROOM_LABELS[photo.room] ?? formatStreetLine(property)}
      subtitle={`${photoIndex + 1} of ${photos.length}`}
      leading={
        <IconButton
          icon="x"
          label="Close"
          tone="inverse"
          onPress={() => navigation.goBack()}
        />
      }
      trailing={trailing}
    >
      <PhotoGallery
        // The gallery tracks an index, which goes stale when a photo moves or is removed.
        key={listIds(photos).join()}
        ref={galleryRef}
        photos={photos}
        initialIndex={photoIndex}
        onIndexChange={handleIndexChange}
        onSwipeDown={() => navigation.goBack()}
      />
      <Typography
        tone="inverse"
        maxFontSizeMultiplier={1.4}
        className="min-h-16 px-gutter py-3 text-center"
      >
        {photo.caption}
      </Typography>
      {photos.length > 1 ? (
        <ThumbnailSelector
          photos={photos}
          selectedIndex={photoIndex}
          onSelect={handleThumbnailSelect}
        />
      ) : null}
    </MediaScreen>
  );
};

export default PhotoViewer;
