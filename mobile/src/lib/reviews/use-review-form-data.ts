import { usePets } from '@/lib/pets/use-pets';
import { useProduct } from '@/lib/products/use-product';

import { useOwnReviewStatus } from './review-queries';

/** The three queries that the form's initial values depend on, as one query state. */
export function useReviewFormData(productId: string) {
  const productQuery = useProduct(productId);
  const statusQuery = useOwnReviewStatus(productId);
  const petsQuery = usePets();
  const queries = [productQuery, statusQuery, petsQuery];
  const product = productQuery.data;
  const status = statusQuery.data;
  return {
    data: product && status && petsQuery.data ? { product, status } : undefined,
    error: queries.find((query) => query.isError)?.error,
    isError: queries.some((query) => query.isError),
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
