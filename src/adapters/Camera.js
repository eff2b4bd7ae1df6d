import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

const JPEG_QUALITY = 0.9;

/** A viewfinder that fills its parent. After `onReady`, `ref.takePhoto()` resolves to a URI. */
const Camera = ({ ref, isFlashOn, onReady, onError }) => {
  const viewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { uri } = await viewRef.current.takePictureAsync({
        quality: JPEG_QUALITY,
      });
      return uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      mode="picture"
      mute
      flash={isFlashOn ? "on" : "off"}
      // The app is locked to portrait, but rooms are often photographed in landscape.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
};

export default Camera;
