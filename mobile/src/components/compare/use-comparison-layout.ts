import { useWindowDimensions } from 'react-native';

import { GUTTER } from '@/constants/spacing';

// Widths at a font scale of 1.
export const LABEL_WIDTH = 92;
const REGULAR_CELL_WIDTH = 110;
const MIN_CELL_WIDTH = 70;

/** As room runs out, a row's label moves above its cells, and then the cells stack too. */
export function useComparisonLayout(
  productCount: number,
): 'labelInline' | 'labelAbove' | 'stacked' {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = (width - 2 * GUTTER) / fontScale;
  const columnCount = Math.max(productCount, 2);
  if (LABEL_WIDTH + columnCount * REGULAR_CELL_WIDTH <= availableWidth) return 'labelInline';
  return productCount * MIN_CELL_WIDTH <= availableWidth ? 'labelAbove' : 'stacked';
}
