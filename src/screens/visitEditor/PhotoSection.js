import { useState } from "react";
import { useWatch } from "react-hook-form";

import Notice from "../../components/display/Notice";
import Section from "../../components/layout/Section";
import PhotoStrip from "../../components/visitEditor/PhotoStrip";
import { MAX_PHOTO_COUNT } from "../../constants/visits";
import { useAdapters } from "../../hooks/useServices";
import { usePhotoPicker } from "../../hooks/visits/usePhotoPicker";
import PhotoDetailsModal from "../../modals/visits/PhotoDetailsModal";
import PhotoSourceModal from "../../modals/visits/PhotoSourceModal";
import { omitIds } from "../../utils/lists";
import { applyPhotoDetails, getCoverPhoto } from "../../utils/visits/photos";

const PhotoSection = ({ form, importer, onWalkthroughStart }) => {
  const { photoPicker } = useAdapters();
  const picker = usePhotoPicker(form, importer);
  const { photos, importingCount, remainingCount } = importer;
  const coverPhotoId = useWatch({
    control: form.control,
    name: "coverPhotoId",
  });
  const coverPhoto = getCoverPhoto({ photos, coverPhotoId });
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [selectedPhoto, setSelectedPhoto] = useState(null);

  const applyChanges = (changes) => {
    Object.entries(changes).forEach(([name, value]) =>
      form.setValue(name, value),
    );
    setSelectedPhoto(null);
  };

  return (
    <Section title="Photos" detail={`${photos.length} of ${MAX_PHOTO_COUNT}`}>
      <PhotoStrip
        photos={photos}
        coverPhotoId={coverPhoto?.id}
        isImporting={importingCount > 0}
        isFull={remainingCount === 0}
        onAddPress={() => picker.requestCamera(() => setIsChoosingSource(true))}
        onWalkthroughPress={() => picker.requestCamera(onWalkthroughStart)}
        onPhotoPress={setSelectedPhoto}
      />
      {picker.isCameraDenied ? (
        <Notice
          icon="camera-off"
          tone="muted"
          title="Camera access is off"
          message="Choose photos from your library instead, or allow the camera in Settings."
          onPress={() => photoPicker.openPermissionSettings()}
        />
      ) : null}
      {isChoosingSource ? (
        <PhotoSourceModal
          onCameraPress={picker.openSystemCamera}
          onLibraryPress={picker.openLibrary}
          onClose={() => setIsChoosingSource(false)}
        />
      ) : null}
      {selectedPhoto ? (
        <PhotoDetailsModal
          photo={selectedPhoto}
          isCover={selectedPhoto.id === coverPhoto?.id}
          onSave={(details) =>
            applyChanges(
              applyPhotoDetails(form.getValues(), selectedPhoto.id, details),
            )
          }
          onRemove={() =>
            applyChanges({ photos: omitIds(photos, [selectedPhoto.id]) })
          }
        />
      ) : null}
    </Section>
  );
};

export default PhotoSection;
