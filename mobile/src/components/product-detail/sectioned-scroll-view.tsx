import { type ReactNode, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/layout';
import type { Option } from '@/components/ui/option';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { useRefreshControl } from '@/hooks/use-refresh-control';

/** A section becomes current when its top is within this distance of the tabs. */
const ACTIVATION_DISTANCE = 24;

export type Section = Option<string> & { content: ReactNode };

interface SectionedScrollViewProps {
  header: ReactNode;
  sections: Section[];
  /** True once the header has scrolled out of view. */
  areTabsPinned: boolean;
  onTabsPinnedChange: (areTabsPinned: boolean) => void;
  onRefresh: () => Promise<unknown>;
}

/** One long page with tabs that scroll to its sections and follow the scroll position. */
export function SectionedScrollView({
  header,
  sections,
  areTabsPinned,
  onTabsPinnedChange,
  onRefresh,
}: SectionedScrollViewProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const headerHeight = useRef(0);
  const sectionHeights = useRef(new Map<string, number>());
  /** The tab pressed since the last drag. */
  const pressedValue = useRef<string>(undefined);
  const [currentValue, setCurrentValue] = useState<string>();

  /** The scroll offset at which the section starts directly below the pinned tabs. */
  function getSectionOffset(value: string): number {
    const index = sections.findIndex((section) => section.value === value);
    return sections
      .slice(0, index)
      .reduce(
        (offset, section) => offset + (sectionHeights.current.get(section.value) ?? 0),
        headerHeight.current,
      );
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const activationOffset = contentOffset.y + ACTIVATION_DISTANCE;
    // Short final sections never reach the tabs, so the end of the page selects one of them.
    const isAtEnd = activationOffset + layoutMeasurement.height >= contentSize.height;
    const reachedSections = sections.filter(
      ({ value }) => isAtEnd || getSectionOffset(value) <= activationOffset,
    );
    const pressedSection = reachedSections.find(
      ({ value }) =>
        value === pressedValue.current &&
        getSectionOffset(value) + ACTIVATION_DISTANCE >= contentOffset.y,
    );
    setCurrentValue((pressedSection ?? reachedSections.at(-1))?.value);
    onTabsPinnedChange(contentOffset.y >= headerHeight.current);
  }

  function scrollToSection(value: string): void {
    pressedValue.current = value;
    setCurrentValue(value);
    scrollViewRef.current?.scrollTo({ y: getSectionOffset(value) });
  }

  const tabs = sections.length > 1 && (
    <UnderlineTabs
      options={sections}
      value={currentValue ?? sections[0]?.value}
      onChange={scrollToSection}
    />
  );

  return (
    <Column fill>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScrollBeginDrag={() => (pressedValue.current = undefined)}
        onScroll={(event) => trackScroll(event.nativeEvent)}
      >
        <View onLayout={(event) => (headerHeight.current = event.nativeEvent.layout.height)}>
          {header}
        </View>
        <View aria-hidden={areTabsPinned}>{tabs}</View>
        {sections.map(({ value, content }, index) => (
          <View
            key={value}
            onLayout={(event) => sectionHeights.current.set(value, event.nativeEvent.layout.height)}
          >
            {content}
            {index < sections.length - 1 && <Divider variant="band" />}
          </View>
        ))}
      </ScrollView>
      {/* An overlay, because Android drops presses inside a sticky header. */}
      {areTabsPinned && <View style={styles.pinnedTabs}>{tabs}</View>}
    </Column>
  );
}

const styles = StyleSheet.create({ pinnedTabs: { position: 'absolute', top: 0, width: '100%' } });
