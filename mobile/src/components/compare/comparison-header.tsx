import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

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

const IMAGE_HEIGHT = 112;

interface ComparisonHeaderProps {
  products: ProductDetail[];
  onAddProduct: () => void;
}

export function ComparisonHeader({ products, onAddProduct }: ComparisonHeaderProps) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const openProduct = useOpenProduct();
  return (
    <ComparisonRow
      products={products}
      renderCell={(product) => (
        <>
          <Touchable onPress={() => openProduct(product)} style={styles.product}>
            <ProductImage product={product} size={IMAGE_HEIGHT} style={styles.image} />
            <ProductTitle product={product} variant="label" numberOfLines={5} />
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
  );
}

const useStyles = createStyles((colors) => ({
  product: { gap: SPACING.sm },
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
