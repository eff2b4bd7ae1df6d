import { insertAt } from "../../utils/lists";
import { showErrorToast, showToast } from "../../utils/toast";

import { useVisitActions, useVisitIds } from "./useVisits";

/** The ways to change the order of My homes. Each shows its own failure. */
export const useVisitRanking = () => {
  const rankedIds = useVisitIds();
  const { reorderVisits, sortVisitsByScore } = useVisitActions();

  const saveOrder = (visitIds) => reorderVisits(visitIds).catch(showErrorToast);

  const moveVisit = (visitId, rank) => {
    const otherIds = rankedIds.filter((id) => id !== visitId);
    return reorderVisits(insertAt(otherIds, rank - 1, visitId)).then(
      () => showToast(`Moved to #${rank}`),
      showErrorToast,
    );
  };

  const sortByScore = () => {
    const action = { label: "Undo", onPress: () => saveOrder(rankedIds) };
    return sortVisitsByScore().then(
      () => showToast("Sorted by score", { action }),
      showErrorToast,
    );
  };

  return { visitCount: rankedIds.length, saveOrder, moveVisit, sortByScore };
};
