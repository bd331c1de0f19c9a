import { queryOptions, useQuery } from '@tanstack/react-query';

import { getProductOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';

/** Persisted as private, because the set of cached products is the viewing history. */
export function buildProductQueryOptions(productId: string) {
  return queryOptions({ ...getProductOptions({ path: { id: productId } }), ...PERSIST_PRIVATE });
}

export function useProduct(productId: string) {
  return useQuery(buildProductQueryOptions(productId));
}
