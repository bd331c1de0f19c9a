import { useCallback, useEffect, useRef } from 'react';

import { ProductCard } from '@/components/products/product-card';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { recordSearch } from '@/lib/products/recent-searches-store';

/** Returns a `renderItem` whose cards add `query` to the recent searches when they are opened. */
export function useSearchResultRenderer(query: string) {
  // Cards read the query through a ref, so that a new query does not re-render them.
  const queryRef = useRef(query);
  useEffect(() => {
    queryRef.current = query;
  }, [query]);
  const recordQuery = useCallback(() => recordSearch(queryRef.current), []);
  return useCallback(
    ({ item }: { item: ProductSummary }) => <ProductCard product={item} onOpen={recordQuery} />,
    [recordQuery],
  );
}
