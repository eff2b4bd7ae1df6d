import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import DragHint from "../../components/visitList/DragHint";
import ReorderableList from "../../components/visitList/ReorderableList";
import VisitRow from "../../components/visitList/VisitRow";
import { useVisitRanking } from "../../hooks/visits/useVisitRanking";
import { useVisitActions } from "../../hooks/visits/useVisits";
import DeleteVisitModal from "../../modals/visits/DeleteVisitModal";
import VisitMenuModal from "../../modals/visits/VisitMenuModal";

/** The rows of `visitIds`. They can be dragged only if they are the whole list. */
const RankedVisitList = ({ visitIds, header, emptyState }) => {
  const navigation = useNavigation();
  const { retrySync } = useVisitActions();
  const { visitCount, saveOrder, moveVisit } = useVisitRanking();
  const [menuVisitId, setMenuVisitId] = useState(null);
  const [visitToDelete, setVisitToDelete] = useState(null);
  const isDraggable = visitIds.length === visitCount && visitCount > 1;

  const getActions = (visit) => {
    const { id, rank } = visit;
    return [
      rank > 2 && {
        title: "Move to top",
        icon: "chevrons-up",
        onPress: () => moveVisit(id, 1),
      },
      rank > 1 && {
        title: "Move up",
        icon: "arrow-up",
        onPress: () => moveVisit(id, rank - 1),
      },
      rank < visitCount && {
        title: "Move down",
        icon: "arrow-down",
        onPress: () => moveVisit(id, rank + 1),
      },
      {
        title: "Delete",
        icon: "trash-2",
        tone: "danger",
        onPress: () => setVisitToDelete(visit),
      },
    ].filter(Boolean);
  };

  const renderRow = (visitId, rowProps) => (
    <VisitRow
      {...rowProps}
      visitId={visitId}
      getActions={getActions}
      onPress={() => navigation.navigate("VisitDetail", { visitId })}
    />
  );

  return (
    <>
      <ReorderableList
        ids={visitIds}
        isDraggable={isDraggable}
        renderRow={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={isDraggable ? DragHint : null}
        ListEmptyComponent={emptyState}
        onReorder={saveOrder}
        onHandlePress={setMenuVisitId}
        onRefresh={retrySync}
      />
      {menuVisitId ? (
        <VisitMenuModal
          visitId={menuVisitId}
          getActions={getActions}
          onClose={() => setMenuVisitId(null)}
        />
      ) : null}
      {visitToDelete ? (
        <DeleteVisitModal
          visit={visitToDelete}
          onClose={() => setVisitToDelete(null)}
        />
      ) : null}
    </>
  );
};

export default RankedVisitList;
