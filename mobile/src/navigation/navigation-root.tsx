import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { UiProvider } from '@/components/ui/ui-provider';
import { useNavigationTheme } from '@/hooks/use-navigation-theme';
import { i18n } from '@/lib/i18n/i18n';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { queryClient } from '@/lib/query/query-client';

import { linking } from './linking';
import { RootStack } from './root-stack';

export function NavigationRoot({ initialState }: { initialState?: InitialState }) {
  const theme = useNavigationTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer
              ref={navigationRef}
              theme={theme}
              linking={linking}
              initialState={initialState}
            >
              <UiProvider>
                <RootStack />
              </UiProvider>
            </NavigationContainer>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
