import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StarRating } from '@/components/ui/star-rating';
import { Text } from '@/components/ui/text';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { formatNumber } from '@/lib/text/format-number';

/** The average beside one bar per rating. The product must have a review. */
export function RatingSummary({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('reviews');
  return (
    <Row gap="lg">
      <Column align="center" paddingHorizontal="md">
        <Text variant="display">{product.avgRating.toFixed(1)}</Text>
        <StarRating rating={product.avgRating} />
      </Column>
      <Column fill gap="xs">
        {product.ratingDistribution.map(({ rating, count }) => (
          <Row key={rating} gap="sm">
            <Text aria-hidden variant="caption" color="textSecondary" style={styles.rating}>
              {rating}
            </Text>
            <Column fill>
              <ProgressBar
                progress={count / product.reviewCount}
                label={t('ratingBar', { count: rating, total: formatNumber(count) })}
                height={6}
                color="accent"
              />
            </Column>
            <Text aria-hidden variant="caption" color="textSecondary" style={styles.count}>
              {formatNumber(count)}
            </Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  rating: { fontVariant: ['tabular-nums'] },
  count: { minWidth: 32, textAlign: 'right' },
});
