import { useState } from "react";

import PhotoViewer from "../../components/photos/PhotoViewer";
import MissingContent from "../../components/visits/MissingContent";
import { usePartnership } from "../../hooks/partnership/usePartnership";
import { findById } from "../../utils/lists";
import { filterByProperty } from "../../utils/visits/combinedRanking";
import { listPhotos } from "../../utils/visits/photos";

const PartnerPhotoViewerScreen = ({ route }) => {
  const { partnerVisits = [] } = usePartnership().data ?? {};
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const visits = filterByProperty(partnerVisits, route.params.propertyId);
  const photos = listPhotos(visits);

  if (photos.length === 0)
    return (
      <MissingContent message="This photo is no longer shared with you." />
    );
  return (
    <PhotoViewer
      property={visits[0].property}
      photos={photos}
      photo={findById(photos, photoId) ?? photos[0]}
      onPhotoChange={setPhotoId}
    />
  );
};

export default PartnerPhotoViewerScreen;
