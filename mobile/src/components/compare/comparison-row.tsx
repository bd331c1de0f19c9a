import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { GUTTER, SPACING } from '@/constants/spacing';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { getProductShortName } from '@/lib/products/product-names';

import { LABEL_WIDTH, useComparisonLayout } from './use-comparison-layout';

interface ComparisonRowProps {
  label?: string;
  products: ProductDetail[];
  renderCell: (product: ProductDetail) => ReactNode;
  /** Fills the second column while there is only one product. */
  emptyCell?: ReactNode;
}

/** One cell per product. A row without a label, such as the photos, never stacks. */
export function ComparisonRow({ label, products, renderCell, emptyCell }: ComparisonRowProps) {
  const { fontScale } = useWindowDimensions();
  const layout = useComparisonLayout(products.length);
  const isLabelInline = layout === 'labelInline';

  if (layout === 'stacked' && label !== undefined) {
    return (
      <Column role="group" aria-label={label} gap="md" padding="lg">
        <Text variant="row">{label}</Text>
        {products.map((product) => (
          <Column key={product.id}>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {getProductShortName(product)}
            </Text>
            {renderCell(product)}
          </Column>
        ))}
      </Column>
    );
  }

  return (
    <View role="group" aria-label={label} style={[styles.row, isLabelInline && styles.inlineRow]}>
      {(isLabelInline || label !== undefined) && (
        <Text
          variant="hint"
          color="textSecondary"
          style={isLabelInline && { width: LABEL_WIDTH * fontScale }}
        >
          {label}
        </Text>
      )}
      <Row fill={isLabelInline} gap="md" align="flex-start">
        {products.map((product) => (
          <Column key={product.id} fill>
            {renderCell(product)}
          </Column>
        ))}
        {products.length === 1 && <Column fill>{emptyCell}</Column>}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
});
