import { ActivityIndicator, ScrollView, View } from "react-native";

import { COLORS } from "../../constants/theme";

import AddPhotoButton from "./AddPhotoButton";
import PhotoTile from "./PhotoTile";

const ImportingTile = () => (
  <View className="h-24 w-24 items-center justify-center rounded-photo bg-surface-muted">
    <ActivityIndicator
      aria-label="Adding photos"
      color={COLORS.accent.DEFAULT}
    />
  </View>
);

/** The add buttons, then `photos` newest first, so that a new one appears without scrolling. */
const PhotoStrip = ({
  photos,
  coverPhotoId,
  isImporting,
  isFull,
  onAddPress,
  onWalkthroughPress,
  onPhotoPress,
}) => {
  const hasTiles = photos.length > 0 || isImporting;
  const buttons = (
    <>
      <AddPhotoButton
        icon="camera"
        label="Add photo"
        hint="Camera or library"
        isCompact={hasTiles}
        onPress={onAddPress}
      />
      <AddPhotoButton
        icon="aperture"
        label="Walkthrough"
        hint="One tap a photo"
        isCompact={hasTiles}
        onPress={onWalkthroughPress}
      />
    </>
  );
  if (!hasTiles)
    return <View className="flex-row flex-wrap gap-2">{buttons}</View>;

  const tiles = photos.map((photo, index) => (
    <PhotoTile
      key={photo.id}
      photo={photo}
      index={index}
      isCover={photo.id === coverPhotoId}
      onPress={() => onPhotoPress(photo)}
    />
  ));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter"
      contentContainerClassName="items-center gap-2 px-gutter"
    >
      {isFull ? null : <View className="gap-2">{buttons}</View>}
      {isImporting ? <ImportingTile /> : null}
      {tiles.reverse()}
    </ScrollView>
  );
};

export default PhotoStrip;
