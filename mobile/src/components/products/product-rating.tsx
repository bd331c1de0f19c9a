import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/layout';
import { StarIcon } from '@/components/ui/star-rating';
import { Text } from '@/components/ui/text';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { formatNumber } from '@/lib/text/format-number';

interface ProductRatingProps {
  product: Pick<ProductSummary, 'avgRating' | 'reviewCount'>;
}

/** One star, the average and the review count. */
export function ProductRating({ product: { avgRating, reviewCount } }: ProductRatingProps) {
  const { t } = useTranslation('products');
  if (reviewCount === 0) {
    return (
      <Text variant="hint" color="textTertiary">
        {t('rating.none')}
      </Text>
    );
  }
  const rating = avgRating.toFixed(1);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('rating.summary', { rating, count: reviewCount })}
      gap="xs"
      wrap
    >
      <StarIcon size={15} />
      <Text variant="label" weight="bold">
        {rating}
      </Text>
      <Text variant="hint" color="textTertiary">
        ({formatNumber(reviewCount)})
      </Text>
    </Row>
  );
}
