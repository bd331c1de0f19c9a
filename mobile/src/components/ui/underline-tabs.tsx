import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { BORDER_WIDTH, SPACING } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { createStyles } from '@/hooks/create-styles';
import { playSelectionHaptic } from '@/lib/feedback/haptics';

import type { SingleChoiceProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

const SLIDE_DURATION_MS = 240;
const NARROW_TAB_WIDTH = 90;

/** Two to four tabs of equal width. */
export function UnderlineTabs<const Value>({ options, value, onChange }: SingleChoiceProps<Value>) {
  const styles = useStyles();
  const [barWidth, setBarWidth] = useState(0);
  const tabWidth = barWidth / options.length;
  const isNarrow = barWidth > 0 && tabWidth < NARROW_TAB_WIDTH;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const animatedIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: SLIDE_DURATION_MS }),
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedIndex.get() * tabWidth }],
  }));

  return (
    <View
      role="tablist"
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      style={styles.bar}
    >
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.tab}
          >
            <Text
              variant={isNarrow ? 'hint' : 'body'}
              color={isSelected ? 'primary' : 'textTertiary'}
              weight={isSelected ? 'bold' : 'regular'}
              align="center"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
      <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.md },
  indicator: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
}));
