import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { GUTTER, SPACING } from '@/constants/spacing';
import type { ProductDetail } from '@/lib/api/generated/types.gen';

const LABEL_WIDTH = 92;
const MIN_CELL_WIDTH = 110;

interface ComparisonRowProps {
  label?: string;
  products: ProductDetail[];
  renderCell: (product: ProductDetail) => ReactNode;
  /** Fills the second column while there is only one product. */
  emptyCell?: ReactNode;
}

/** One cell per product. The label moves above the cells when they would be too narrow. */
export function ComparisonRow({ label, products, renderCell, emptyCell }: ComparisonRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const requiredWidth = (LABEL_WIDTH + Math.max(products.length, 2) * MIN_CELL_WIDTH) * fontScale;
  const isLabelInline = requiredWidth <= width - 2 * GUTTER;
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
