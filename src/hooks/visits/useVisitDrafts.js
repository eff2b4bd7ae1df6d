import { useSyncExternalStore } from "react";

import {
  getVisitDraftKey,
  VISIT_DRAFT_PREFIX,
} from "../../utils/visits/visitDrafts";
import { useServices } from "../useServices";

/** Returns the editor values of every visit that has unsaved changes. */
export const useVisitDrafts = () => {
  const { draftStorage } = useServices();
  useSyncExternalStore(draftStorage.subscribe, draftStorage.getRevision);
  return draftStorage.listDrafts(VISIT_DRAFT_PREFIX);
};

export const useHasVisitDraft = (visitId) => {
  const { draftStorage } = useServices();
  return useSyncExternalStore(
    draftStorage.subscribe,
    () => draftStorage.getDraft(getVisitDraftKey(visitId)) !== undefined,
  );
};
