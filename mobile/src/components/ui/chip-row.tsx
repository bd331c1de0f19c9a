import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/spacing';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto further lines. Otherwise the row scrolls edge to edge and adds its own gutter. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap }: ChipRowProps) {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
