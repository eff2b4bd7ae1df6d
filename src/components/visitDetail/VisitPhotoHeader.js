import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { orderCoverFirst } from "../../utils/visits/photos";
import Button from "../controls/Button";
import Icon from "../display/Icon";
import PhotoCarousel from "../photos/PhotoCarousel";

const VisitPhotoHeader = ({ visit, onAddPress }) => {
  const navigation = useNavigation();

  if (visit.photos.length === 0) {
    return (
      <View className="h-52 items-center justify-end bg-accent-subtle pb-8">
        <Icon name="camera" size={40} tone="accent" />
        <Button label="Add photos" variant="text" onPress={onAddPress} />
      </View>
    );
  }
  return (
    <PhotoCarousel
      photos={orderCoverFirst(visit)}

      onPhotoPress={({ id }) =>
        navigation.navigate("PhotoViewer", { visitId: visit.id, photoId: id })
      }
    />
  );
};

export default VisitPhotoHeader;
