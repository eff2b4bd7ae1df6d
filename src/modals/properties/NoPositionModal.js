import { useAdapters } from "../../hooks/useServices";
import ActionMenuModal from "../ActionMenuModal";

/** Offers the other ways to reach a property when the phone's position is denied or unavailable. */
const NoPositionModal = ({ error, onSearchPress, onAddPress, onClose }) => {
  const { location } = useAdapters();
  const isDenied = error.code === "location_denied";

  const actions = [
    { icon: "search", title: "Search for the address", onPress: onSearchPress },
    { icon: "map-pin", title: "Place a pin on the map", onPress: onAddPress },
    isDenied && {
      icon: "settings",
      title: "Allow location in Settings",
      onPress: location.openSettings,
    },
  ];

  return (
    <ActionMenuModal
      title={isDenied ? "Location is off" : "Can't find your location"}
      subtitle="You can still get to any home."
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
};

export default NoPositionModal;
