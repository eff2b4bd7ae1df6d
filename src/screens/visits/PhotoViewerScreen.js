import { useState } from "react";

import IconButton from "../../components/controls/IconButton";
import PhotoViewer from "../../components/photos/PhotoViewer";
import MissingContent from "../../components/visits/MissingContent";
import { useVisit, useVisitActions } from "../../hooks/visits/useVisits";
import PhotoDetailsModal from "../../modals/visits/PhotoDetailsModal";
import { findById, omitIds } from "../../utils/lists";
import { showErrorToast } from "../../utils/toast";
import { applyPhotoDetails, orderCoverFirst } from "../../utils/visits/photos";

const PhotoViewerScreen = ({ navigation, route }) => {
  const visit = useVisit(route.params.visitId);
  const { updateVisit } = useVisitActions();
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const [isEditing, setIsEditing] = useState(false);
  if (!visit?.photos.length)
    return <MissingContent message="This photo was deleted." />;

  const photos = orderCoverFirst(visit);
  const photo = findById(photos, photoId) ?? photos[0];
  const photoIndex = photos.indexOf(photo);

  const saveChanges = (changes) => {
    setIsEditing(false);
    updateVisit(visit, changes).catch(showErrorToast);
  };

  const handleRemove = () => {
    saveChanges({ photos: omitIds(visit.photos, [photo.id]) });
    const adjacentPhoto = photos[photoIndex + 1] ?? photos[photoIndex - 1];
    if (adjacentPhoto) setPhotoId(adjacentPhoto.id);
    else navigation.goBack();
  };

  return (
    <>
      <PhotoViewer
        property={visit.property}
        photos={photos}
        photo={photo}
        trailing={
          <IconButton
            icon="edit-2"
            label="Edit photo"
            tone="inverse"
            onPress={() => setIsEditing(true)}
          />
        }
        onPhotoChange={setPhotoId}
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
    </>
  );
};

export default PhotoViewerScreen;
