import { StyleSheet } from 'react-native';

import { ProductImage } from '@/components/products/product-image';
import { ProductRating } from '@/components/products/product-rating';
import { ProductTitle } from '@/components/products/product-title';
import { RankBadge } from '@/components/products/rank-badge';
import { Column } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { useOpenProduct } from '@/lib/products/use-open-product';

const TILE_WIDTH = 140;
const LARGE_TEXT_TILE_WIDTH = 220;

interface RecommendationTileProps {
  product: ProductSummary;
  rank: number;
  reason: string | undefined;
}

export function RecommendationTile({ product, rank, reason }: RecommendationTileProps) {
  const openProduct = useOpenProduct();
  const width = useHasLargeText() ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH;
  return (
    <Touchable onPress={() => openProduct(product)} style={[styles.tile, { width }]}>
      <ProductImage product={product} size={width} />
      <RankBadge rank={rank} />
      <Column gap="xs">
        <ProductTitle product={product} variant="label" />
        <ProductRating product={product} />
        {reason ? (
          <Text variant="caption" color="primary">
            {reason}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

export function RecommendationTileSkeleton() {
  return (
    <Column style={styles.tile}>
      <Skeleton height={TILE_WIDTH} radius={RADIUS.card} />
      <Skeleton width="40%" height={12} />
      <Skeleton height={36} />
      <Skeleton width="50%" />
      <Skeleton width="85%" height={12} />
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { width: TILE_WIDTH, gap: SPACING.sm } });
