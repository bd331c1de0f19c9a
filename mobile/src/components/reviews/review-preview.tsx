import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { PREVIEW_REVIEW_COUNT, useReviewPreview } from '@/lib/reviews/review-queries';
import type { ReviewFilterState } from '@/lib/reviews/use-review-filters';
import { formatNumber } from '@/lib/text/format-number';

import { ReviewCard, ReviewCardSkeleton } from './review-card';
import { ReviewFilterBar } from './review-filters';
import { ReviewsEmptyState } from './reviews-empty-state';

interface ReviewPreviewProps {
  product: ProductDetail;
  filterState: ReviewFilterState;
}

/** The filters and the first few reviews, with a button that opens the whole list. */
export function ReviewPreview({ product, filterState }: ReviewPreviewProps) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const previewQuery = useReviewPreview(product.id, filterState);
  const skeleton = Array.from({ length: PREVIEW_REVIEW_COUNT }, (_, index) => (
    <ReviewCardSkeleton key={index} />
  ));
  const seeAllLabel = filterState.isFiltered
    ? t('seeAllMatching')
    : t('seeAll', { total: formatNumber(filterState.counts.reviewCount) });

  function openAllReviews(): void {
    navigation.navigate('ProductReviews', { productId: product.id, ...filterState.filters });
  }

  return (
    <>
      <Divider />
      <Column paddingVertical="xs">
        <ReviewFilterBar filterState={filterState} />
      </Column>
      <Divider />
      <QueryContent query={previewQuery} skeleton={skeleton} isCompact>
        {({ items, hasMore }) => (
          <>
            {items.length === 0 && <ReviewsEmptyState filterState={filterState} isCompact />}
            {items.map((review, index) => (
              <Fragment key={review.id}>
                {index > 0 && <Divider />}
                <ReviewCard review={review} />
              </Fragment>
            ))}
            {hasMore && (
              <Column padding="lg">
                <Button variant="secondary" label={seeAllLabel} onPress={openAllReviews} />
              </Column>
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}
