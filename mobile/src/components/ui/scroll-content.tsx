import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

import { SPACING, type SpacingName } from '@/constants/spacing';
import { useRefreshControl } from '@/hooks/use-refresh-control';

interface ScrollContentProps {
  children: ReactNode;
  gap?: SpacingName;
  padding?: SpacingName;
  /** Enables pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
  /** A sticky child must not contain controls: Android drops presses inside it. */
  stickyHeaderIndices?: number[];
}

/** The scrolling body of a screen that has no long list. */
export function ScrollContent({
  children,
  gap = 'lg',
  padding = 'lg',
  onRefresh,
  stickyHeaderIndices,
}: ScrollContentProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      stickyHeaderIndices={stickyHeaderIndices}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: SPACING[gap],
        padding: SPACING[padding],
        paddingBottom: SPACING.xl,
      }}
    >
      {children}
    </ScrollView>
  );
}
