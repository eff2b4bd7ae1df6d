import { clsx } from "clsx";
import { useEffect, useRef } from "react";
import { ScrollView } from "react-native";

import { describePhoto } from "../../utils/visits/photos";
import Touchable from "../controls/Touchable";

import PhotoImage from "./PhotoImage";

const ITEM_SIZE = 60;
const LEADING_ITEM_COUNT = 2;

/** A row of thumbnails that keeps the one at `selectedIndex` in view. */
const ThumbnailSelector = ({ photos, selectedIndex, onSelect }) => {
  const scrollRef = useRef(null);

  useEffect(() => {
    const firstVisibleIndex = Math.max(0, selectedIndex - LEADING_ITEM_COUNT);
    scrollRef.current.scrollTo({ x: firstVisibleIndex * ITEM_SIZE });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="px-4 pb-3"
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-label={describePhoto(photo, index)}
          aria-checked={index === selectedIndex}
          className={clsx(
            "rounded-photo border-2 p-0.5",
            index === selectedIndex ? "border-surface" : "border-transparent",
          )}
          style={{ width: ITEM_SIZE, height: ITEM_SIZE }}
          onPress={() => onSelect(index)}
        >
          <PhotoImage
            photo={photo}
            size="thumbnail"
            className="flex-1 rounded-input"
          />
        </Touchable>
      ))}
    </ScrollView>
  );
};

export default ThumbnailSelector;
