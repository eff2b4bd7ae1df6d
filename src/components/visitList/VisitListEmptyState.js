import { useOpenMapAction } from "../../hooks/useOpenMapAction";
import EmptyState from "../feedback/EmptyState";

const VisitListEmptyState = ({ hasVisits, onShowAllPress }) => {
  const openMapAction = useOpenMapAction();

  if (hasVisits) {
    return (
      <EmptyState
        icon="search"
        title="No homes match"
        message="Try another word, or a different status."
        action={{
          label: "Show all homes",
          variant: "secondary",
          onPress: onShowAllPress,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="home"
      secondaryIcon="camera"
      title="No homes yet"
      message="Record your first visit from the map."
      action={openMapAction}
    />
  );
};

export default VisitListEmptyState;
