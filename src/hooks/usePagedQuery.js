import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { PAGE_SIZE } from '../storage/sql';

/**
 * Pages through `loadPage(cursor)`. `data` is the rows of all loaded pages, and
 * the old rows stay until those of a new `queryKey` arrive.
 */
export function usePagedQuery(queryKey, loadPage) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: null,
    getNextPageParam: rows => (rows.length === PAGE_SIZE ? rows.at(-1) : null),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

function flattenPages({ pages }) {
  return pages.flat();
}
