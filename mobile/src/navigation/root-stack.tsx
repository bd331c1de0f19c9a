import { useSessionStore } from '@/lib/auth/session-store';
import { useDictionarySync } from '@/lib/dictionary/use-dictionary';

import { Stack } from './define-screen';
import { FORM_SCREENS, FULL_SCREENS } from './screens';
import { Tabs, tabScreenElements } from './tabs';

export function RootStack() {
  const signOutCount = useSessionStore((state) => state.signOutCount);
  useDictionarySync();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A new key closes every screen that the previous member had open. */}
      <Stack.Group navigationKey={String(signOutCount)}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {/* Registered here too, so that a screen that covers the tab bar can open them. */}
        {tabScreenElements}
        {FULL_SCREENS.map((screen) => screen.element)}
        {/* Not `presentation: 'modal'`: on iOS, sheets and toasts would render behind it. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          {FORM_SCREENS.map((screen) => screen.element)}
        </Stack.Group>
      </Stack.Group>
    </Stack.Navigator>
  );
}
