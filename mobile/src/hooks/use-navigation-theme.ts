import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { COLORS } from '@/constants/colors';

import { usePreferredColorScheme } from './use-preferred-color-scheme';

/** The colors that React Navigation paints behind screens during a transition. */
export function useNavigationTheme(): Theme {
  const colorScheme = usePreferredColorScheme();
  return useMemo(() => {
    const colors = COLORS[colorScheme];
    return {
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.textPrimary,
        border: colors.divider,
        notification: colors.dangerFill,
      },
    };
  }, [colorScheme]);
}
