import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, GUTTER, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useBottomInset } from '@/hooks/use-bottom-inset';

/** Pins its children below the scrolling content. Render it as the last child of `Screen`. */
export function BottomBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  // The negative margin extends the bar's background over the inset padding of `Screen`.
  const insetStyle = { marginBottom: -bottomInset, paddingBottom: bottomInset + SPACING.md };
  return <View style={[styles.bar, insetStyle]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
