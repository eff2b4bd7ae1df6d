import { useCallback, useState } from "react";
import { shallowEqual, useSelector } from "react-redux";

import { selectVisits } from "../../redux/visitsSlice";
import { listIds } from "../../utils/lists";
import { filterVisits } from "../../utils/visits/visitFilters";

const EMPTY_FILTER = { status: null, searchText: "" };

/** The search of My homes. `visitIds` keeps its identity until a different list matches. */
export const useVisitFilter = () => {
  const [filter, setFilter] = useState(null);

  const selectMatchingIds = useCallback(
    (state) =>
      listIds(filterVisits(selectVisits(state), filter ?? EMPTY_FILTER)),
    [filter],
  );

  return {
    /** Null while the search is closed. */
    filter,
    visitIds: useSelector(selectMatchingIds, shallowEqual),
    updateFilter: (changes) => setFilter({ ...filter, ...changes }),
    openFilter: () => setFilter(EMPTY_FILTER),
    closeFilter: () => setFilter(null),
  };
};
