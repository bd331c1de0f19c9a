import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { useReviewFilters } from '@/lib/reviews/use-review-filters';

import { RatingSummary } from './rating-summary';
import { KeywordChips } from './review-filters';
import { ReviewPreview } from './review-preview';
import { ReviewsEmptyState } from './reviews-empty-state';

export function ProductReviewsSection({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('reviews');
  const filterState = useReviewFilters(product);
  const hasReviews = product.reviewCount > 0;
  return (
    <>
      <Column gap="md" padding="lg">
        <SectionHeader title={t('title')} />
        {hasReviews ? (
          <RatingSummary product={product} />
        ) : (
          <ReviewsEmptyState filterState={filterState} isCompact />
        )}
        <KeywordChips filterState={filterState} wrap />
      </Column>
      {hasReviews && <ReviewPreview product={product} filterState={filterState} />}
    </>
  );
}
