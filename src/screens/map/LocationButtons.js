import { useState } from "react";
import { View } from "react-native";

import Button from "../../components/controls/Button";
import IconButton from "../../components/controls/IconButton";
import { ZOOM_LEVELS } from "../../constants/map";
import { SHADOW_STYLE } from "../../constants/theme";
import NoPositionModal from "../../modals/properties/NoPositionModal";
import StartVisitModal from "../../modals/properties/StartVisitModal";

/** The locate button, and "I'm here", which leads from the phone's position to the visit editor. */
const LocationButtons = ({
  camera,
  isOverMap,
  onVisitStart,
  onSearchPress,
  onAddPress,
}) => {
  const [visitPosition, setVisitPosition] = useState(null);
  const [isStartingVisit, setIsStartingVisit] = useState(false);
  const [locationError, setLocationError] = useState(null);

  const handleLocatePress = () =>
    camera.requestPosition({
      onSuccess: (position) => camera.moveTo(position, ZOOM_LEVELS.street),
      onError: setLocationError,
    });

  const handleVisitPress = () => {
    setIsStartingVisit(true);
    camera.requestPosition({
      onSuccess: (position) => {
        camera.moveAboveSheet(position);
        setVisitPosition(position);
      },
      onError: setLocationError,
      onSettled: () => setIsStartingVisit(false),
    });
  };

  const handleSelect = (property) => {
    setVisitPosition(null);
    onVisitStart(property);
  };

  return (
    <View pointerEvents="box-none" className="items-end gap-3 px-4">
      {isOverMap ? (
        <IconButton
          icon="navigation"
          label="Show my location"
          isFloating
          disabled={isStartingVisit}
          onPress={handleLocatePress}
        />
      ) : null}
      <Button
        label="I'm here"
        icon="plus"
        isLoading={isStartingVisit}
        className={isOverMap ? "min-w-32" : "self-stretch"}
        style={isOverMap ? SHADOW_STYLE : undefined}
        onPress={handleVisitPress}
      />
      {visitPosition ? (
        <StartVisitModal
          position={visitPosition}
          onSelect={handleSelect}
          onClose={() => setVisitPosition(null)}
        />
      ) : null}
      {locationError ? (
        <NoPositionModal
          error={locationError}
          onSearchPress={onSearchPress}
          onAddPress={onAddPress}
          onClose={() => setLocationError(null)}
        />
      ) : null}
    </View>
  );
};

export default LocationButtons;
