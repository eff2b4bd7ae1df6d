import { useRef, useState } from "react";

import IconButton from "../../components/controls/IconButton";
import Typography from "../../components/display/Typography";
import MediaScreen from "../../components/photos/MediaScreen";
import PhotoGallery from "../../components/photos/PhotoGallery";
import ThumbnailSelector from "../../components/photos/ThumbnailSelector";
import { ROOM_LABELS } from "../../constants/rooms";
import { useVisit, useVisitActions } from "../../hooks/visits/useVisits";
import PhotoDetailsModal from "../../modals/visits/PhotoDetailsModal";
import { formatStreetLine } from "../../utils/addresses";
import {
  applyPhotoDetails,
  omitPhoto,
  orderCoverFirst,
} from "../../utils/visits/photos";
import { showErrorToast } from "../../utils/toast";

import MissingContent from "../../components/visits/MissingContent";

const PhotoViewerScreen = ({ navigation, route }) => {
  const visit = useVisit(route.params.visitId);
  const { updateVisit } = useVisitActions();
  const galleryRef = useRef(null);
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [isEditing, setIsEditing] = useState(false);
  if (!visit?.photos.length)
    return <MissingContent message="This photo was deleted." />;

  const photos = orderCoverFirst(visit);
  const photo = photos.find(({ id }) => id === photoId) ?? photos[0];
  const photoIndex = photos.indexOf(photo);

  const saveChanges = (changes) => {
    setIsEditing(false);
    updateVisit(visit, changes).catch(showErrorToast);
  };

  const handleThumbnailSelect = (index) => {
    setPhotoId(photos[index].id);
    galleryRef.current.setIndex(index);
  };

  const handleRemove = () => {
    saveChanges({ photos: omitPhoto(visit.photos, photo.id) });
    const adjacentPhoto = photos[photoIndex + 1] ?? photos[photoIndex - 1];
    if (adjacentPhoto) setPhotoId(adjacentPhoto.id);
    else navigation.goBack();
  };

  return (
    <MediaScreen
      title={ROOM_LABELS[photo.room] ?? formatStreetLine(visit.property)}
      subtitle={`${photoIndex + 1} of ${photos.length}`}
      leading={
        <IconButton
          icon="x"
          label="Close"
          tone="inverse"
          onPress={() => navigation.goBack()}
        />
      }
      trailing={
        <IconButton
          icon="edit-2"
          label="Edit photo"
          tone="inverse"
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <PhotoGallery
        // The gallery tracks an index, which goes stale when a photo moves or is removed.
        key={photos.map(({ id }) => id).join()}
        ref={galleryRef}
        photos={photos}
        initialIndex={photoIndex}
        onIndexChange={(index) => setPhotoId(photos[index].id)}
        onSwipeDown={() => navigation.goBack()}
      />
      <Typography
        tone="inverse"
        maxFontSizeMultiplier={1.4}
        className="min-h-16 px-gutter py-2 text-center"
      >
        {photo.caption}
      </Typography>
      <ThumbnailSelector
        photos={photos}
        selectedIndex={photoIndex}
        onSelect={handleThumbnailSelect}
      />
      {isEditing ? (
        <PhotoDetailsModal
          photo={photo}
          isCover={photoIndex === 0}
          onSave={(details) =>
            saveChanges(applyPhotoDetails(visit, photo.id, details))
          }
          onRemove={handleRemove}
        />
      ) : null}
    </MediaScreen>
  );
};

export default PhotoViewerScreen;
