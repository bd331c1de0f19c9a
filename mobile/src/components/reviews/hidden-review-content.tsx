import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/product-row';
import { HiddenNotice } from '@/components/reports/hidden-notice';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import type { OwnReviewStatus, ProductSummary } from '@/lib/api/generated/types.gen';

import { ReviewContent } from './review-content';
import { ReviewMenu } from './review-menu';

interface HiddenReviewContentProps {
  product: ProductSummary;
  status: OwnReviewStatus;
}

/** Replaces the form while moderation prevents editing the review or posting another. */
export function HiddenReviewContent({ product, status }: HiddenReviewContentProps) {
  const { t } = useTranslation('reviews');
  const { review, hiddenReason } = status;
  return (
    <ScrollContent>
      <ProductRow product={product} trailing={review && <ReviewMenu review={review} />} />
      <HiddenNotice targetType="review" reason={hiddenReason} />
      <Text variant="hint" color="textSecondary">
        {t('form.hiddenHint')}
      </Text>
      {review && <ReviewContent review={review} />}
    </ScrollContent>
  );
}
