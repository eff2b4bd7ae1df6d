import { clsx } from "clsx";
import { View } from "react-native";

import Button from "../controls/Button";
import Touchable from "../controls/Touchable";
import PhotoImage from "../photos/PhotoImage";

/** The latest photo, the shutter and Done, all within reach of one thumb. */
const CameraControls = ({
  lastPhoto,
  isShutterDisabled,
  isCapturing,
  onShutterPress,
  onDone,
}) => (
  <View className="flex-row items-center gap-3 px-gutter py-3">
    <View className="flex-1">
      {lastPhoto ? (
        <PhotoImage
          photo={lastPhoto}
          size="thumbnail"
          className="h-14 w-14 rounded-input"
        />
      ) : null}
    </View>
    <Touchable
      aria-label="Take photo"
      disabled={isShutterDisabled || isCapturing}
      className={clsx(
        "h-20 w-20 rounded-full border-4 border-surface p-1",
        isShutterDisabled && "opacity-40",
      )}
      onPress={onShutterPress}
    >
      <View className="flex-1 rounded-full bg-surface" />
    </Touchable>
    <View className="flex-1 items-end">
      <Button
        label="Done"
        disabled={isCapturing}
        className="min-w-20"
        onPress={onDone}
      />
    </View>
  </View>
);

export default CameraControls;
