import { useInfiniteQuery, type InfiniteData, type QueryKey, type QueryMeta } from '@tanstack/react-query';
import { getData } from './client';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>;
  enabled?: boolean;
  meta?: QueryMeta;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A cursor-paged list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => getData(fetchPage(pageParam)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<Item>,
  });
}
