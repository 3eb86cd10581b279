import type { Page } from '@liftline/domain';
import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';

export type PagedData<Item> = InfiniteData<Page<Item>>;

export function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Options for `useInfiniteQuery` over a cursor-paged list. `data` is the items of all pages. */
export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
