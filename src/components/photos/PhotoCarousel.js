import { useState } from "react";
import { FlatList, Pressable, useWindowDimensions, View } from "react-native";

import { ROOM_LABELS } from "../../constants/rooms";
import { describePhoto } from "../../utils/visits/photos";

import PhotoImage from "./PhotoImage";
import PhotoLabel from "./PhotoLabel";

const WINDOW_HEIGHT_FRACTION = 0.38;

/** A full-width header that pages through `photos`, of which there is at least one. */
const PhotoCarousel = ({ photos, onPhotoPress }) => {
  const { width, height: windowHeight } = useWindowDimensions();
  const height = Math.round(windowHeight * WINDOW_HEIGHT_FRACTION);
  const [pageIndex, setPageIndex] = useState(0);
  // `photos` can shrink while its last page is showing.
  const photoIndex = Math.min(pageIndex, photos.length - 1);
  const roomLabel = ROOM_LABELS[photos[photoIndex].room];

  const handleScroll = ({ nativeEvent: { contentOffset } }) =>
    setPageIndex(Math.max(0, Math.round(contentOffset.x / width)));

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_data, index) => ({
          length: width,
          offset: width * index,
          index,
        })}
        renderItem={({ item: photo, index }) => (
          <Pressable
            role="button"
            aria-label={describePhoto(photo, index)}
            onPress={() => onPhotoPress(photo)}
          >
            <PhotoImage photo={photo} size="full" style={{ width, height }} />
          </Pressable>
        )}
        onScroll={handleScroll}
      />
      <View className="pointer-events-none absolute inset-x-gutter bottom-9 flex-row">
        {roomLabel ? <PhotoLabel text={roomLabel} /> : null}
        {photos.length > 1 ? (
          <PhotoLabel
            text={`${photoIndex + 1} of ${photos.length}`}
            className="ml-auto"
          />
        ) : null}
      </View>
    </View>
  );
};

export default PhotoCarousel;
