import { getAvailableData } from "../../utils/queries";

import CardListSkeleton from "./CardListSkeleton";
import ErrorState from "./ErrorState";

/** Renders `children(data)`, or the loading or error state of `query`. */
const QueryContent = ({ query, skeleton = <CardListSkeleton />, children }) => {
  const data = getAvailableData(query);
  if (data !== undefined) return children(data);
  if (query.isError)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton;
};

export default QueryContent;
