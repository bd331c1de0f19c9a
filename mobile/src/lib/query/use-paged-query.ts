import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface CursorPage {
  items: unknown[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

interface PagedQueryOptions<Page extends CursorPage> extends Pick<
  UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, Cursor>,
  'queryKey' | 'enabled' | 'meta' | 'gcTime' | 'staleTime'
> {
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<{ data: Page }>;
}

/** An infinite query over a route that takes `cursor` and returns `nextCursor`. */
export function usePagedQuery<Page extends CursorPage>({
  queryKey,
  fetchPage,
  ...options
}: PagedQueryOptions<Page>): UseInfiniteQueryResult<InfiniteData<Page>> {
  return useInfiniteQuery<Page, Error, InfiniteData<Page>, QueryKey, Cursor>({
    ...options,
    // The suffix separates these pages from a plain query on the same route.
    queryKey: [...queryKey, 'paged'],
    queryFn: async ({ pageParam, signal }) => (await fetchPage(pageParam, signal)).data,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}
