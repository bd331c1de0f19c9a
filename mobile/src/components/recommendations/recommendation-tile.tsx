import { useWindowDimensions } from 'react-native';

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

const MAX_TILE_WIDTH = 140;
const LARGE_TEXT_TILE_WIDTH = 220;
/** Leaves part of the third tile visible, which shows that the row scrolls. */
const TILE_TO_WINDOW_RATIO = 0.39;

interface RecommendationTileProps {
  product: ProductSummary;
  rank: number;
  reason: string | undefined;
}

export function RecommendationTile({ product, rank, reason }: RecommendationTileProps) {
  const openProduct = useOpenProduct();
  const width = useTileWidth();
  return (
    <Touchable onPress={() => openProduct(product)} style={{ width, gap: SPACING.sm }}>
      <ProductImage product={product} size={width} />
      {product.reviewCount > 0 && <RankBadge rank={rank} />}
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
  const width = useTileWidth();
  return (
    <Column gap="sm" style={{ width }}>
      <Skeleton height={width} radius={RADIUS.card} />
      <Skeleton width="40%" height={12} />
      <Skeleton height={36} />
      <Skeleton width="50%" />
      <Skeleton width="85%" height={12} />
    </Column>
  );
}

function useTileWidth(): number {
  const regularWidth = Math.min(useWindowDimensions().width * TILE_TO_WINDOW_RATIO, MAX_TILE_WIDTH);
  return useHasLargeText() ? LARGE_TEXT_TILE_WIDTH : regularWidth;
}
