import {
  startTransition,
  useContext,
  useOptimistic,
  useRef,
  useState,
} from "react";
import DraggableFlatList from "react-native-draggable-flatlist";
import { RefreshControl } from "react-native-gesture-handler";

import BottomInsetContext from "../../contexts/BottomInsetContext";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useAdapters } from "../../hooks/useServices";

// Larger than the distance at which scrolling starts, so the drag gesture never blocks a scroll.
const IDLE_ACTIVATION_DISTANCE = 14;
const VERTICAL_PADDING = 8;
const DROP_SPRING = { damping: 30, mass: 0.5, stiffness: 450 };

/**
 * A list of `ids` that the user can drag into a new order. `renderRow(id, rowProps)` receives
 * `isLifted`, `onDragStart` and `onHandlePress`. Releasing a row without moving it is a press.
 */
const ReorderableList = ({
  ids,
  isDraggable,
  renderRow,
  onReorder,
  onHandlePress,
  onRefresh,
  ...listProps
}) => {
  const { haptics } = useAdapters();
  const bottomInset = useContext(BottomInsetContext);
  const refreshProps = usePullToRefresh(onRefresh);
  // A dropped row stays where it is while `onReorder` runs, and returns if that fails.
  const [orderedIds, setOrderedIds] = useOptimistic(ids);
  const [resetCounts, setResetCounts] = useState({});
  const [draggedId, setDraggedId] = useState(null);
  const isDragging = draggedId !== null;
  const hasMovedRef = useRef(false);

  // The library clears its drag state only when the keys change. After a drop at the original
  // index it would keep auto-scrolling, so that row gets a new key.
  const resetRow = (id) => {
    setDraggedId(null);
    setResetCounts((counts) => ({ ...counts, [id]: (counts[id] ?? 0) + 1 }));
  };

  const handleDragBegin = (index) => {
    hasMovedRef.current = false;
    setDraggedId(orderedIds[index]);
    haptics.playImpact();
  };

  const handlePlaceholderMove = () => {
    hasMovedRef.current = true;
    haptics.playSelection();
  };

  const handleDragEnd = ({ data, from, to }) => {
    if (!isDragging) return;
    if (from === to) {
      resetRow(data[to].id);
      if (!hasMovedRef.current) onHandlePress(data[to].id);
      return;
    }
    setDraggedId(null);
    const newIds = data.map(({ id }) => id);
    startTransition(async () => {
      setOrderedIds(newIds);
      await onReorder(newIds);
    });
  };

  // A quick flick that starts on a handle scrolls natively before the row has been lifted.
  const handleScrollBegin = () => {
    if (isDragging) resetRow(draggedId);
  };

  const renderItem = ({ item: { id }, isActive, drag }) =>
    renderRow(id, {
      isLifted: isActive,
      onDragStart: isDraggable ? drag : undefined,
      onHandlePress: () => {
        // The handle travels with the pointer, so the end of a drag can also arrive as a press.
        if (isDraggable && hasMovedRef.current) return;
        resetRow(id);
        onHandlePress(id);
      },
    });

  return (
    <DraggableFlatList
      data={orderedIds.map((id) => ({
        id,
        key: `${id}/${resetCounts[id] ?? 0}`,
      }))}
      keyExtractor={({ key }) => key}
      renderItem={renderItem}
      containerStyle={{ flex: 1 }}
      style={{ height: "100%" }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: VERTICAL_PADDING,
        paddingBottom: VERTICAL_PADDING + bottomInset,
      }}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      activationDistance={isDragging ? 1 : IDLE_ACTIVATION_DISTANCE}
      // Disables the scroll gesture, which would otherwise cancel the drag of a lifted row.
      enabled={!isDragging}
      animationConfig={DROP_SPRING}
      refreshControl={
        <RefreshControl enabled={!isDragging} {...refreshProps} />
      }
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={handlePlaceholderMove}
      onDragEnd={handleDragEnd}
      onScrollBeginDrag={handleScrollBegin}
      {...listProps}
    />
  );
};

export default ReorderableList;
