import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions } from "react-native";

import { orderCoverFirst } from "../../utils/visits/photos";
import PhotoCarousel from "../photos/PhotoCarousel";

import PropertyMapHeader from "./PropertyMapHeader";

const PHOTO_HEIGHT_RATIO = 0.36;

/** The user's own photos of the property, or a small map if there are none. */
const PropertyHero = ({ entry }) => {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const photos = entry.visits.flatMap((visit) =>
    orderCoverFirst(visit).map((photo) => ({ ...photo, visitId: visit.id })),
  );

  if (photos.length === 0) return <PropertyMapHeader entry={entry} />;
  return (
    <PhotoCarousel
      photos={photos}
      height={Math.round(height * PHOTO_HEIGHT_RATIO)}
      onPhotoPress={({ id, visitId }) =>
        navigation.navigate("PhotoViewer", { visitId, photoId: id })
      }
    />
  );
};

export default PropertyHero;
