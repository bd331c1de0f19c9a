import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listProductsQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { listProducts } from '@/lib/api/generated/sdk.gen';
import type { ListProductsData } from '@/lib/api/generated/types.gen';

export type ProductSearch = Omit<NonNullable<ListProductsData['query']>, 'page'>;

/** Pages of search results. The previous results stay while those of a new search load. */
export function useProductSearch(search: ProductSearch) {
  return useInfiniteQuery({
    queryKey: [...listProductsQueryKey({ query: search }), 'paged'],
    queryFn: async ({ pageParam, signal }) =>
      (await listProducts({ query: { ...search, page: pageParam }, signal })).data,
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    placeholderData: keepPreviousData,
  });
}
