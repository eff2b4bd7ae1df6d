import { clsx } from "clsx";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { usePhotoUri } from "../../hooks/visits/usePhotoUri";
import Icon from "../display/Icon";

const FADE_DURATION_MS = 180;

/**
 * A visit's photo, sized by `className` or `style`. It is decorative without a `label`.
 * A photo that the user does not own has a `url`, its path in the API.
 */
const PhotoImage = ({
  photo,
  size,
  isOnMedia = false,
  label,
  className,
  style,
}) => {
  const { uri, isUnavailable } = usePhotoUri(photo, size);
  const isMotionReduced = useReducedMotion();

  return (
    <View
      accessible={Boolean(label)}
      role={label ? "img" : undefined}
      aria-label={label}
      className={clsx(
        "items-center justify-center overflow-hidden",
        isOnMedia ? "bg-surface-inverse" : "bg-surface-muted",
        className,
      )}
      style={style}
    >
      {isUnavailable ? <Icon name="cloud-off" tone="secondary" /> : null}
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          transition={isMotionReduced ? 0 : FADE_DURATION_MS}
          recyclingKey={photo.id}
          // The library's disk cache is shared by every user of this phone.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

export default PhotoImage;
