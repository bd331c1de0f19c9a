import { hashKey } from '@tanstack/react-query';

import { ProductRow } from '@/components/products/product-row';
import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import type { ReviewFilters } from '@/constants/routes';
import type { ProductDetail, ProductReview } from '@/lib/api/generated/types.gen';
import { useProductReviews } from '@/lib/reviews/review-queries';
import { useReviewFilters } from '@/lib/reviews/use-review-filters';

import { RatingSummary } from './rating-summary';
import { ReviewCard, ReviewCardSkeleton } from './review-card';
import { KeywordChips, ReviewFilterBar } from './review-filters';
import { ReviewsEmptyState } from './reviews-empty-state';

interface ProductReviewListProps {
  product: ProductDetail;
  initialFilters: ReviewFilters;
  onRefresh: () => Promise<unknown>;
}

export function ProductReviewList({ product, initialFilters, onRefresh }: ProductReviewListProps) {
  const filterState = useReviewFilters(product, initialFilters);
  const reviewsQuery = useProductReviews(product.id, filterState);
  const header = (
    <>
      <Column gap="lg" padding="lg">
        <ProductRow product={product} />
        {product.reviewCount > 0 && <RatingSummary product={product} />}
      </Column>
      <Divider />
    </>
  );
  return (
    <>
      <Column paddingVertical="xs">
        <KeywordChips filterState={filterState} />
        <ReviewFilterBar filterState={filterState} />
      </Column>
      <Divider />
      <QueryList
        key={hashKey([filterState.query])}
        query={reviewsQuery}
        header={filterState.isFiltered ? undefined : header}
        renderItem={renderReview}
        skeleton={<ReviewCardSkeleton />}
        emptyState={<ReviewsEmptyState filterState={filterState} />}
        onRefresh={onRefresh}
      />
    </>
  );
}

function renderReview({ item }: { item: ProductReview }) {
  return <ReviewCard review={item} />;
}
