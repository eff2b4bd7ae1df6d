import { showErrorToast, showToast } from "../../utils/toast";

import { useVisitActions, useVisitIds } from "./useVisits";

/** The ways to change the order of My homes. Each shows its own failure. */
export const useVisitRanking = () => {
  const rankedIds = useVisitIds();
  const { reorderVisits, sortVisitsByScore } = useVisitActions();

  const saveOrder = (visitIds) => reorderVisits(visitIds).catch(showErrorToast);

  const moveVisit = (visitId, rank) => {
    const visitIds = rankedIds.filter((id) => id !== visitId);
    visitIds.splice(rank - 1, 0, visitId);
    return reorderVisits(visitIds).then(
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
