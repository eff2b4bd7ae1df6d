import { useRef, useState } from "react";
import { View } from "react-native";

import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { MAX_PHOTO_COUNT } from "../../constants/visits";
import { useBackButton } from "../../hooks/useBackButton";
import { useAdapters } from "../../hooks/useServices";
import { showErrorToast } from "../../utils/toast";
import ChipRow from "../controls/ChipRow";
import IconButton from "../controls/IconButton";
import Notice from "../display/Notice";
import MediaScreen from "../photos/MediaScreen";
import RoomChips from "../photos/RoomChips";

import CameraControls from "./CameraControls";

/** A camera that stays open. Each photo goes to `importer`, labeled with the selected room. */
const WalkthroughCamera = ({ title, importer, onClose }) => {
  const { Camera, haptics } = useAdapters();
  const cameraRef = useRef(null);
  const [cameraState, setCameraState] = useState("starting");
  const [isCapturing, setIsCapturing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [room, setRoom] = useState("");
  const isFull = importer.remainingCount === 0;

  // Unmounting the camera would discard the photo that it is taking.
  useBackButton(() => {
    if (!isCapturing) onClose();
  });

  const handleShutterPress = async () => {
    haptics.playImpact();
    setIsCapturing(true);
    try {
      const uri = await cameraRef.current.takePhoto();
      // Not awaited: the shutter is ready again while this photo is being compressed.
      importer.addPhoto(uri, room);
    } catch {
      showErrorToast({ code: "capture_failed" });
    } finally {
      setIsCapturing(false);
    }
  };

  return (
    <MediaScreen
      title={title}
      subtitle={`${MAX_PHOTO_COUNT - importer.remainingCount} of ${MAX_PHOTO_COUNT} photos`}
      trailing={
        <IconButton
          icon={isFlashOn ? "zap" : "zap-off"}
          label={isFlashOn ? "Turn flash off" : "Turn flash on"}
          tone="inverse"
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      }
    >
      <View className="mb-3 flex-1 justify-end overflow-hidden rounded-card bg-surface-inverse">
        <Camera
          ref={cameraRef}
          isFlashOn={isFlashOn}
          onReady={() => setCameraState("ready")}
          onError={() => setCameraState("failed")}
        />
        {cameraState === "failed" ? (
          <Notice
            icon="camera-off"
            tone="danger"
            message={ERROR_MESSAGES.camera_unavailable}
            className="m-3"
          />
        ) : null}
        {isFull ? (
          <Notice
            icon="check-circle"
            message={`That's ${MAX_PHOTO_COUNT} photos, the most a visit can hold.`}
            className="m-3"
          />
        ) : null}
      </View>
      <ChipRow>
        <RoomChips room={room} onChange={setRoom} isOnMedia />
      </ChipRow>
      <CameraControls
        lastPhoto={importer.photos.at(-1)}
        isShutterDisabled={cameraState !== "ready" || isFull}
        isCapturing={isCapturing}
        onShutterPress={handleShutterPress}
        onDone={onClose}
      />
    </MediaScreen>
  );
};

export default WalkthroughCamera;
