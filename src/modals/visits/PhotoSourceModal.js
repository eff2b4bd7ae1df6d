import ActionMenuModal from "../ActionMenuModal";

const PhotoSourceModal = ({ onCameraPress, onLibraryPress, onClose }) => (
  <ActionMenuModal
    title="Add photo"
    actions={[
      { icon: "camera", title: "Take a photo", onPress: onCameraPress },
      { icon: "image", title: "Choose from library", onPress: onLibraryPress },
    ]}
    onClose={onClose}
  />
);

export default PhotoSourceModal;
