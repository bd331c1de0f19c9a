import { useColorScheme } from 'react-native';

import type { ColorScheme } from '@/constants/colors';
import { useThemeStore } from '@/lib/theme/theme-store';

/** The scheme chosen in Settings, or else the system's. Components read it through `useTheme`. */
export function usePreferredColorScheme(): ColorScheme {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = useThemeStore((state) => state.themePreference);
  return themePreference === 'system' ? systemColorScheme : themePreference;
}
