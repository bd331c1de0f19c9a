import { StyleSheet } from 'react-native';

import { COLORS, type Colors } from '@/constants/colors';

import { useTheme } from './use-theme';

/** Builds one style sheet per color scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
