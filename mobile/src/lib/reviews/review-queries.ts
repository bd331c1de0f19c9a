import { queryOptions, useQuery } from '@tanstack/react-query';

import {
  countOwnReviewsOptions,
  getOwnReviewStatusOptions,
  listOwnReviewsQueryKey,
  listProductReviewsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { listOwnReviews, listProductReviews } from '@/lib/api/generated/sdk.gen';
import type { ProductDetail, ReviewCounts } from '@/lib/api/generated/types.gen';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';
import { usePagedQuery } from '@/lib/query/use-paged-query';

import type { ReviewFilterState } from './use-review-filters';

export const PREVIEW_REVIEW_COUNT = 3;

function buildPreviewOptions(
  productId: string,
  { query, isFiltered }: Pick<ReviewFilterState, 'query' | 'isFiltered'>,
) {
  const parameters = { path: { id: productId }, query };
  return queryOptions({
    queryKey: [...listProductReviewsQueryKey(parameters), 'preview'],
    queryFn: async ({ signal }) => {
      const { items, viewerCounts } = (await listProductReviews({ ...parameters, signal })).data;
      return {
        items: items.slice(0, PREVIEW_REVIEW_COUNT),
        hasMore: items.length > PREVIEW_REVIEW_COUNT,
        viewerCounts,
      };
    },
    ...(!isFiltered && PERSIST_PRIVATE),
  });
}

/** The newest matching reviews. The unfiltered ones stay readable offline, with the product. */
export function useReviewPreview(productId: string, filterState: ReviewFilterState) {
  return useQuery(buildPreviewOptions(productId, filterState));
}

/** The review and keyword counts without blocked authors. They arrive with the preview. */
export function useReviewCounts(product: ProductDetail): ReviewCounts {
  const { data } = useQuery({
    ...buildPreviewOptions(product.id, { query: {}, isFiltered: false }),
    enabled: useIsSignedIn() && product.reviewCount > 0,
  });
  return data?.viewerCounts ?? product;
}

export function useProductReviews(productId: string, { query }: ReviewFilterState) {
  const path = { id: productId };
  return usePagedQuery({
    queryKey: listProductReviewsQueryKey({ path, query }),
    fetchPage: (cursor, signal) =>
      listProductReviews({ path, query: { ...query, cursor }, signal }),
  });
}

export function useOwnReviews() {
  return usePagedQuery({
    queryKey: listOwnReviewsQueryKey(),
    fetchPage: (cursor, signal) => listOwnReviews({ query: { cursor }, signal }),
  });
}

export function useOwnReviewCount(): number | undefined {
  return useQuery({ ...countOwnReviewsOptions(), ...PERSIST_PRIVATE }).data?.reviewCount;
}

export function useOwnReviewStatus(productId: string) {
  return useQuery({
    ...getOwnReviewStatusOptions({ path: { id: productId } }),
    enabled: useIsSignedIn(),
  });
}
