import { useWindowDimensions } from "react-native";

import { useVisit, useVisitActions } from "../../hooks/visits/useVisits";
import { formatStreetLine } from "../../utils/addresses";
import { describeSyncState } from "../../utils/visits/visitLabels";
import Touchable from "../controls/Touchable";
import Badge from "../display/Badge";
import Icon from "../display/Icon";

import LiftableRow from "./LiftableRow";
import VisitRowContent from "./VisitRowContent";

const MIN_REGULAR_WIDTH = 375;

/**
 * One ranked visit. `getActions(visit)` returns its accessibility actions, each a
 * `{ title, onPress }`. Without `onDragStart` the row cannot be dragged.
 */
const VisitRow = ({
  visitId,
  isLifted,
  getActions,
  onPress,
  onDragStart,
  onHandlePress,
}) => {
  const visit = useVisit(visitId);
  const { retrySync } = useVisitActions();
  const { width, fontScale } = useWindowDimensions();
  if (!visit) return null;

  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  const thumbnailSize = isCompact ? 60 : 84;
  const actions = getActions(visit);
  const handleAction = ({ nativeEvent: { actionName } }) =>
    actions.find(({ title }) => title === actionName).onPress();

  return (
    <LiftableRow isLifted={isLifted}>
      <Touchable
        accessibilityActions={actions.map(({ title }) => ({
          name: title,
          label: title,
        }))}
        className="flex-1 flex-row items-center py-2.5"
        onAccessibilityAction={handleAction}
        onPress={onPress}
        onLongPress={onDragStart}
      >
        <VisitRowContent
          visit={visit}
          thumbnailSize={thumbnailSize}
          isCompact={isCompact}
        />
      </Touchable>
      {visit.syncState === "failed" ? (
        <Touchable
          className="absolute bottom-1 ml-6 min-h-target justify-center"
          style={{ left: thumbnailSize }}
          onPress={() => retrySync()}
        >
          <Badge {...describeSyncState(visit)} />
        </Touchable>
      ) : null}
      <Touchable
        aria-label={`Move or delete ${formatStreetLine(visit.property)}`}
        className="w-target items-center justify-center"
        onPressIn={onDragStart}
        onPress={onHandlePress}
      >
        <Icon name={onDragStart ? "menu" : "more-vertical"} tone="secondary" />
      </Touchable>
    </LiftableRow>
  );
};

export default VisitRow;
