import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bottom safe-area inset of the current screen: 0 inside a tab, where the tab bar takes it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTab ? 0 : insets.bottom;
}
