import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductImage } from '@/components/products/product-image';
import { ProductTitle } from '@/components/products/product-title';
import { Icon } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { removeFromComparison } from '@/lib/products/compare-store';
import { useOpenProduct } from '@/lib/products/use-open-product';

import { ComparisonRow } from './comparison-row';
import { useComparisonLayout } from './use-comparison-layout';

const IMAGE_HEIGHT = 112;

interface ComparisonPhotosProps {
  products: ProductDetail[];
  onAddProduct: () => void;
}

export function ComparisonPhotos({ products, onAddProduct }: ComparisonPhotosProps) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const openProduct = useOpenProduct();
  return (
    <View style={styles.photos}>
      <ComparisonRow
        products={products}
        renderCell={(product) => (
          <>
            <Touchable aria-label={product.name} onPress={() => openProduct(product)}>
              <ProductImage product={product} size={IMAGE_HEIGHT} style={styles.image} />
            </Touchable>
            <Touchable
              aria-label={t('compare.remove', { name: product.name })}
              onPress={() => removeFromComparison(product.id)}
              style={styles.removeButton}
            >
              <IconCircle icon={X} size={26} tone="neutral" />
            </Touchable>
          </>
        )}
        emptyCell={
          <Touchable onPress={onAddProduct} style={styles.addTile}>
            <Icon icon={Plus} color="primary" />
            <Text variant="hint" weight="semibold" color="primary" align="center">
              {t('compare.addSecond')}
            </Text>
          </Touchable>
        }
      />
    </View>
  );
}

/** The column titles, which stay on screen while the table scrolls. */
export function ComparisonTitles({ products }: { products: ProductDetail[] }) {
  const styles = useStyles();
  // Stacked cells name their product.
  if (useComparisonLayout(products.length) === 'stacked')
    return <View style={{ height: SPACING.lg }} />;
  return (
    <View style={styles.titles}>
      <ComparisonRow
        products={products}
        renderCell={(product) => (
          <ProductTitle product={product} variant="hint" numberOfLines={5} />
        )}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  photos: { marginBottom: -SPACING.md },
  titles: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  image: { width: '100%' },
  removeButton: { position: 'absolute', right: 0, alignItems: 'flex-end', padding: SPACING.xs },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: IMAGE_HEIGHT,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
