import { useWindowDimensions } from 'react-native';

import { BAR_MAX_FONT_SCALE } from '@/constants/typography';

/** True at text sizes where the parts of a row no longer fit side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > BAR_MAX_FONT_SCALE;
}
