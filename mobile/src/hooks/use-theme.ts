import { createContext, use } from 'react';

import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colors: Colors; colorScheme: ColorScheme } {
  const colorScheme = use(ColorSchemeContext);
  return { colors: COLORS[colorScheme], colorScheme };
}
