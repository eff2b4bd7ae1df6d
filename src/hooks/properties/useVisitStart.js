import { useState } from "react";

import { buildEntry, isVisited } from "../../utils/map/propertyEntries";
import { useNavigateWithAccount } from "../useNavigateWithAccount";
import { useVisits } from "../visits/useVisits";

/** `startVisit` opens the editor, or sets `visitedEntry` so that existing visits are offered first. */
export const useVisitStart = () => {
  const navigateWithAccount = useNavigateWithAccount("record visits");
  const visits = useVisits();
  const [visitedEntry, setVisitedEntry] = useState(null);

  const startVisit = (property) => {
    const entry = buildEntry(property, visits);
    if (isVisited(entry)) setVisitedEntry(entry);
    else navigateWithAccount("VisitEditor", { property });
  };

  return {
    startVisit,
    visitedEntry,
    clearVisitedEntry: () => setVisitedEntry(null),
  };
};
