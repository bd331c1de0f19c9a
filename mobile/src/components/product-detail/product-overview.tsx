import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PetFitNotices } from '@/components/products/pet-fit-notices';
import { PetSwitcher } from '@/components/products/pet-switcher';
import { ProductImage } from '@/components/products/product-image';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { PhotoPager } from '@/components/ui/photo-pager';
import { StarRating } from '@/components/ui/star-rating';
import { Text } from '@/components/ui/text';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { getLifeStageLabel, getProductTypeLabel } from '@/lib/products/product-labels';
import { getProductShortName } from '@/lib/products/product-names';
import { formatNumber } from '@/lib/text/format-number';

const PHOTO_HEIGHT_RATIO = 0.86;
const ILLUSTRATION_HEIGHT = 160;
const LONG_NAME_LENGTH = 70;

/** The top of the Product screen. It needs only a summary, so it renders before the detail loads. */
export function ProductOverview({ product }: { product: ProductSummary }) {
  const { t } = useTranslation('products');
  const { width } = useWindowDimensions();
  const pet = useSelectedPet();
  const { reviewCount } = product;
  const name = getProductShortName(product);
  const isNameLong = name.length > LONG_NAME_LENGTH;
  return (
    <>
      {product.imageUrls.length > 0 ? (
        <PhotoPager urls={product.imageUrls} height={width * PHOTO_HEIGHT_RATIO} />
      ) : (
        <ProductImage product={product} size={ILLUSTRATION_HEIGHT} style={styles.illustration} />
      )}
      <Column gap="md" padding="lg">
        <Row gap="xs" wrap>
          <Badge tone="primary" label={getProductTypeLabel(product)} />
          <Badge tone="outline" label={t(`species.${product.species}`)} />
          {product.lifeStage && (
            <Badge tone="outline" label={getLifeStageLabel(product.lifeStage, product.species)} />
          )}
        </Row>
        <Column gap="xxs">
          {product.brand !== '' && (
            <Text variant="label" weight="regular" color="textTertiary">
              {product.brand}
            </Text>
          )}
          <Text role="heading" variant={isNameLong ? 'section' : 'title'} selectable>
            {name}
          </Text>
          <Row gap="sm" paddingVertical="xs" wrap>
            {reviewCount > 0 && (
              <>
                <StarRating rating={product.avgRating} />
                <Text weight="bold">{product.avgRating.toFixed(1)}</Text>
              </>
            )}
            <Text variant="label" weight="regular" color="textTertiary">
              {reviewCount > 0
                ? t('rating.reviewCount', { count: reviewCount, total: formatNumber(reviewCount) })
                : t('rating.none')}
            </Text>
          </Row>
        </Column>
        <PetSwitcher />
        {pet && <PetFitNotices product={product} pet={pet} />}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ illustration: { width: '100%', borderRadius: 0 } });
