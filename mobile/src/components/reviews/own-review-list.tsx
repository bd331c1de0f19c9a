import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/product-row';
import { HiddenNotice } from '@/components/reports/hidden-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { SPACING } from '@/constants/spacing';
import type { OwnReview } from '@/lib/api/generated/types.gen';
import { openTab } from '@/lib/navigation/navigation-ref';
import { useOpenProduct } from '@/lib/products/use-open-product';
import { useOwnReviews } from '@/lib/reviews/review-queries';

import { ReviewCardSkeleton } from './review-card';
import { ReviewContent, ReviewPetDetails } from './review-content';
import { ReviewMenu } from './review-menu';

export function OwnReviewList() {
  const { t } = useTranslation('reviews');
  const reviewsQuery = useOwnReviews();
  return (
    <QueryList
      query={reviewsQuery}
      renderItem={renderOwnReview}
      skeleton={<ReviewCardSkeleton />}
      emptyState={
        <EmptyState
          icon={Star}
          title={t('own.emptyTitle')}
          message={t('own.emptyMessage')}
          action={<Button label={t('own.browse')} onPress={() => openTab('Catalogue')} />}
        />
      }
    />
  );
}

function renderOwnReview({ item }: { item: OwnReview }) {
  return <OwnReviewCard review={item} />;
}

function OwnReviewCard({ review }: { review: OwnReview }) {
  const openProduct = useOpenProduct();
  return (
    <Column gap="xs" padding="lg" style={{ paddingTop: SPACING.sm }}>
      <Row gap="sm">
        <Column fill>
          <ProductRow product={review.product} onPress={() => openProduct(review.product)} />
        </Column>
        <ReviewMenu review={review} />
      </Row>
      <HiddenNotice targetType="review" reason={review.hiddenReason} />
      <Column gap="sm">
        <ReviewContent review={review} />
        <ReviewPetDetails review={review} />
      </Column>
    </Column>
  );
}
