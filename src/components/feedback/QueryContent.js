import CardListSkeleton from "./CardListSkeleton";
import ErrorState from "./ErrorState";

/**
 * Renders `children(data)`, or the loading or error state of `query`. Cached data stays on screen
 * after a failed refetch, unless the server says that it no longer exists.
 */
const QueryContent = ({ query, skeleton = <CardListSkeleton />, children }) => {
  const isGone = query.error?.status === 404;
  if (query.data !== undefined && !isGone) return children(query.data);
  if (query.isError)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton;
};

export default QueryContent;
