import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { useEligiblePets } from '@/lib/pets/use-eligible-pets';
import { findAllergenWarnings, isUncheckedForPet } from '@/lib/products/pet-fit';
import { getProductTypeLabel, getTargetLabel } from '@/lib/products/product-labels';
import { useOpenProduct } from '@/lib/products/use-open-product';

import { AllergenBadge } from './allergen-badge';
import { ProductImage } from './product-image';
import { ProductRating } from './product-rating';
import { ProductTitle } from './product-title';
import { RankBadge } from './rank-badge';

const IMAGE_SIZE = 116;
const ILLUSTRATION_SIZE = 76;
// Retail names are long and often differ only in the pack size at their end.
const MAX_NAME_LINE_COUNT = 5;

interface ProductCardProps {
  product: ProductSummary;
  rank?: number;
  /** An extra line in the accent color, such as the reason for a recommendation. */
  footnote?: string;
  /** Called when the card opens Product. It must keep its identity between renders. */
  onOpen?: () => void;
}

/** A list card that opens Product and warns about what the member's pet avoids. */
export const ProductCard = memo(function ProductCard({
  product,
  rank,
  footnote,
  onOpen,
}: ProductCardProps) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const openProduct = useOpenProduct();
  // A card does not name the pet, so a dog's warning on a cat food would be read as the cat's.
  const { defaultPet: pet } = useEligiblePets(product);
  const warnings = findAllergenWarnings(product, pet);
  // Large text makes the card so tall that a photo of its height would be cropped to a strip.
  const hasLargeText = useHasLargeText();
  const hasWidePhoto = product.imageUrls.length > 0 && !hasLargeText;
  // A raw material that only repeats its badge, such as "Chicken", is not quoted.
  const quotedRawMaterials = new Set(
    warnings.flatMap(({ allergen, rawMaterial }) =>
      rawMaterial?.toLowerCase() === allergen ? [] : rawMaterial,
    ),
  );
  return (
    <Touchable
      testID="product-card"
      onPress={() => {
        onOpen?.();
        openProduct(product);
      }}
      style={styles.card}
    >
      <ProductImage
        product={product}
        size={hasWidePhoto ? IMAGE_SIZE : ILLUSTRATION_SIZE}
        style={hasLargeText ? styles.thumbnail : [styles.image, hasWidePhoto && styles.photo]}
      />
      {rank !== undefined && product.reviewCount > 0 && <RankBadge rank={rank} />}
      <Column fill gap="xs" padding="md" justify="center">
        <ProductTitle product={product} numberOfLines={MAX_NAME_LINE_COUNT} />
        <ProductRating product={product} />
        {footnote ? (
          <Text variant="hint" color="primary">
            {footnote}
          </Text>
        ) : null}
        <Row gap="xs" wrap>
          <Badge tone="outline" label={getProductTypeLabel(product)} />
          <Badge tone="outline" label={getTargetLabel(product)} />
          {isUncheckedForPet(product, pet) && <Badge label={t('card.unchecked')} />}
        </Row>
        {warnings.length > 0 && (
          <Row gap="xs" wrap>
            {warnings.map((warning) => (
              <AllergenBadge key={warning.allergen} warning={warning} />
            ))}
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.matchedRawMaterials}
            >
              {quotedRawMaterials.size > 0 &&
                t('card.matchedIngredients', { ingredients: [...quotedRawMaterials].join(', ') })}
            </Text>
          </Row>
        )}
      </Column>
    </Touchable>
  );
}, arePropsEqual);

/** Compares by value, because each search response holds new objects for the same products. */
function arePropsEqual(previousProps: ProductCardProps, nextProps: ProductCardProps): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

export function renderProductCard({ item }: { item: ProductSummary }) {
  return <ProductCard product={item} />;
}

export function ProductCardSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Skeleton width="32%" height={IMAGE_SIZE} radius={0} />
      <Column fill gap="sm" padding="md" justify="center">
        <Skeleton width="35%" height={10} />
        <Skeleton width="85%" />
        <Skeleton width="30%" height={12} />
        <Skeleton width="55%" height={18} />
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  image: { height: 'auto', borderRadius: 0 },
  thumbnail: { marginTop: SPACING.md, marginLeft: SPACING.md },
  matchedRawMaterials: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
  photo: { width: '32%', minHeight: IMAGE_SIZE },
}));
