import { useInfiniteQuery } from "@tanstack/react-query";

const flattenPages = ({ pages }) => pages.flatMap((page) => page.results);

/** Reads a `{ results, next }` list through `fetchPage({ cursor, signal })` into one array. */
export const usePagedQuery = ({ fetchPage, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      fetchPage({ cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.next,
    select: flattenPages,
    ...options,
  });
