import { View } from "react-native";

import MapSummaryCard from "../../components/map/MapSummaryCard";
import PinPositionCard from "../../components/map/PinPositionCard";
import { useVisitStart } from "../../hooks/properties/useVisitStart";
import AddPropertyModal from "../../modals/properties/AddPropertyModal";
import ExistingVisitModal from "../../modals/properties/ExistingVisitModal";

import LocationButtons from "./LocationButtons";

/** The buttons and the card above the tabs, with the sheets that they open. */
const MapFooter = ({
  camera,
  content,
  filter,
  propertyCreation,
  isListShown,
  onSearchPress,
  onPropertyOpen,
  onCardHeightChange,
}) => {
  const { startVisit, visitedEntry, clearVisitedEntry } = useVisitStart();
  const { step, address, location, startPositioning, openForm, endCreation } =
    propertyCreation;
  const fallbackActions = {
    onSearchPress,
    onAddPress: () => startPositioning(),
  };
  const hasCard = step === "positioning" || (step === "idle" && !isListShown);
  const pinPosition = isListShown ? camera.origin : camera.viewport;

  const handlePropertySelect = (property) => {
    endCreation();
    // A property that was added offline is kept only as part of a visit.
    if (property.id) onPropertyOpen(property);
    else startVisit(property);
  };

  return (
    <View
      pointerEvents="box-none"
      className={
        isListShown
          ? "border-t border-surface-muted py-2"
          : "absolute inset-x-0 bottom-0 gap-3"
      }
    >
      {step === "idle" ? (
        <LocationButtons
          camera={camera}
          isOverMap={!isListShown}
          onVisitStart={startVisit}
          {...fallbackActions}
        />
      ) : null}
      {hasCard ? (
        <View
          pointerEvents="box-none"
          className="px-4 pb-3"
          onLayout={({ nativeEvent }) =>
            onCardHeightChange(nativeEvent.layout.height)
          }
        >
          {step === "positioning" ? (
            <PinPositionCard
              address={address}
              hasMap={!isListShown}
              onConfirm={() => openForm({ ...pinPosition, address })}
              onCancel={endCreation}
            />
          ) : (
            <MapSummaryCard
              content={content}
              camera={camera}
              filter={filter}
              {...fallbackActions}
            />
          )}
        </View>
      ) : null}
      {step === "form" ? (
        <AddPropertyModal
          location={location}
          onSelect={handlePropertySelect}
          onClose={endCreation}
        />
      ) : null}
      {visitedEntry ? (
        <ExistingVisitModal entry={visitedEntry} onClose={clearVisitedEntry} />
      ) : null}
    </View>
  );
};

export default MapFooter;
