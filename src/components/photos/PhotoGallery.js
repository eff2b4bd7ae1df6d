import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";

import { describePhoto } from "../../utils/visits/photos";

import PhotoImage from "./PhotoImage";

const MAX_SCALE = 5;

/** Pages through `photos`, with pinch and double-tap zoom. `ref.setIndex` jumps to a photo. */
const PhotoGallery = ({ photos, onSwipeDown, ...galleryProps }) => {
  const [containerSize, setContainerSize] = useState(useWindowDimensions());

  const renderPhoto = (photo, index) => (
    <PhotoImage
      photo={photo}
      size="full"
      isOnMedia
      label={describePhoto(photo, index)}
      style={fitContainer(photo.width / photo.height, containerSize)}
    />
  );

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <Gallery
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={renderPhoto}
        windowSize={3}
        gap={16}
        maxScale={MAX_SCALE}
        onSwipe={(direction) => {
          if (direction === "down") onSwipeDown();
        }}
        {...galleryProps}
      />
    </View>
  );
};

export default PhotoGallery;
