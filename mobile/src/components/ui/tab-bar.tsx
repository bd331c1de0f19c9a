import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { BORDER_WIDTH, MIN_HEIGHT, SPACING } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { createStyles } from '@/hooks/create-styles';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useTheme } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/lib/feedback/haptics';

import { Text } from './text';
import { Touchable } from './touchable';

const ICON_SIZE = 24;

/** Draws each tab from its `title` and `tabBarIcon` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  // Smaller than `caption`, so that five labels stay apart.
  const fontSize = useIsNarrowScreen() ? 10 : 11;

  function renderTab(route: (typeof state.routes)[number], index: number) {
    const options = descriptors[route.key]?.options;
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textTertiary';

    function selectTab(): void {
      playSelectionHaptic();
      // Stacks and lists subscribe to `tabPress` to pop or scroll to the top.
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
        <Text
          variant="caption"
          color={color}
          weight={isSelected ? 'semibold' : 'regular'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={{ fontSize }}
        >
          {options?.title}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(renderTab)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: MIN_HEIGHT.tabBar,
  },
}));
