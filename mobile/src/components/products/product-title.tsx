import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ProductSummary } from '@/lib/api/generated/types.gen';
import { getProductShortName } from '@/lib/products/product-names';

interface ProductTitleProps {
  product: Pick<ProductSummary, 'brand' | 'name'>;
  variant?: 'body' | 'label' | 'hint';
  numberOfLines?: number;
}

/** The brand, when there is one, above the name. */
export function ProductTitle({ product, variant = 'body', numberOfLines = 2 }: ProductTitleProps) {
  return (
    <Column gap="xxs">
      {product.brand !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {product.brand}
        </Text>
      )}
      <Text variant={variant} weight="semibold" numberOfLines={numberOfLines}>
        {getProductShortName(product)}
      </Text>
    </Column>
  );
}
