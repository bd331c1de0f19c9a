import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import type { ProductSummary } from '@/lib/api/generated/types.gen';

import { type PicturedProduct, ProductImage } from './product-image';
import { ProductTitle } from './product-title';

interface ProductRowProps {
  product: Pick<ProductSummary, 'brand' | 'name'> & PicturedProduct;
  /** A line below the name. */
  detail?: string;
  onPress?: () => void;
  trailing?: ReactNode;
}

/** A small photo with the brand and name. It has no horizontal padding. */
export function ProductRow({ product, detail, onPress, trailing }: ProductRowProps) {
  const content = (
    <>
      <ProductImage product={product} size={52} />
      <Column fill>
        <ProductTitle product={product} numberOfLines={3} />
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <Row gap="md">{content}</Row>;
  return <TouchableRow onPress={() => onPress()}>{content}</TouchableRow>;
}
