import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { queryClient } from '@/lib/query/query-client';
import { foldText } from '@/lib/text/fold-text';

import { getProductFullName } from './product-names';

/** The cached products whose brand and name contain every word of `searchText`, by name. */
function findViewedProducts(searchText: string): ProductDetail[] {
  const words = foldText(searchText).split(/\s+/);
  return queryClient
    .getQueriesData<ProductDetail>({ queryKey: [{ _id: 'getProduct' }] })
    .flatMap(([, product]) => product ?? [])
    .filter((product) =>
      words.every((word) => foldText(getProductFullName(product)).includes(word)),
    )
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Searches the offline cache; it sends no request. */
export function useViewedProducts(searchText: string) {
  return useQuery({
    queryKey: ['viewedProducts', searchText],
    queryFn: () => ({ items: findViewedProducts(searchText) }),
    networkMode: 'always',
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}
