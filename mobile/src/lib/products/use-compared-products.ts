import { useQueries } from '@tanstack/react-query';

import { buildProductQueryOptions } from './use-product';

/** Combines the products' queries into one state, which has data once all of them do. */
export function useComparedProducts(productIds: string[]) {
  const queries = useQueries({ queries: productIds.map(buildProductQueryOptions) });
  const incompleteQueries = queries.filter((query) => query.data === undefined);
  const failedQuery = incompleteQueries.find((query) => query.isError);
  return {
    data: incompleteQueries.length > 0 ? undefined : queries.flatMap((query) => query.data ?? []),
    error: failedQuery?.error,
    isError: failedQuery !== undefined,
    isPaused: incompleteQueries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
