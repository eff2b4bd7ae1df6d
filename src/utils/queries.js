/** Returns `query.data`, which outlasts a failed refetch unless the server answered 404. */
export const getAvailableData = (query) =>
  query.error?.status === 404 ? undefined : query.data;
