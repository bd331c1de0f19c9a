import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useComparisonLayout } from './use-comparison-layout';

it.each([
  [2, 390, 1, 'labelInline'],
  [3, 320, 1, 'labelAbove'],
  [2, 390, 2, 'labelAbove'],
  [3, 390, 2, 'stacked'],
])(
  'lays out %d products at width %d and font scale %d as %s',
  (productCount, width, fontScale, expectedLayout) => {
    Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });

    const { result } = renderHook(() => useComparisonLayout(productCount));

    expect(result.current).toBe(expectedLayout);
  },
);
