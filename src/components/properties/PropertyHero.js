import { useNavigation } from "@react-navigation/native";

import { listPhotos } from "../../utils/visits/photos";
import PhotoCarousel from "../photos/PhotoCarousel";

import PropertyMapHeader from "./PropertyMapHeader";

/** The user's own photos of the property, or a small map if there are none. */
const PropertyHero = ({ entry }) => {
  const navigation = useNavigation();
  const photos = listPhotos(entry.visits);

  if (photos.length === 0) return <PropertyMapHeader entry={entry} />;
  return (
    <PhotoCarousel
      photos={photos}

      onPhotoPress={({ id, visitId }) =>
        navigation.navigate("PhotoViewer", { visitId, photoId: id })
      }
    />
  );
};

export default PropertyHero;
