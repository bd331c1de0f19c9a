import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/error-reports/error-boundary';
import { UiProvider } from '@/components/ui/ui-provider';
import { useNavigationTheme } from '@/hooks/use-navigation-theme';
import { i18n } from '@/lib/i18n/i18n';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { queryClient } from '@/lib/query/query-client';
import { RecoveryScreen } from '@/screens/error-reports/recovery-screen';

import { linking } from './linking';
import { RootStack } from './root-stack';

const HOME_STATE: InitialState = { routes: [{ name: 'Tabs' }] };

export function NavigationRoot({ initialState }: { initialState?: InitialState }) {
  const theme = useNavigationTheme();
  // A restart replaces the container, which would otherwise reopen the link that failed.
  const [restartCount, setRestartCount] = useState(0);
  const recoveryScreen = (
    <UiProvider>
      <RecoveryScreen onRestart={() => setRestartCount(restartCount + 1)} />
    </UiProvider>
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer
              key={restartCount}
              ref={navigationRef}
              theme={theme}
              linking={linking}
              initialState={restartCount > 0 ? HOME_STATE : initialState}
            >
              {/* Outside UiProvider, which renders the content of sheets and dialogs. */}
              <ErrorBoundary fallback={recoveryScreen}>
                <UiProvider>
                  <RootStack />
                </UiProvider>
              </ErrorBoundary>
            </NavigationContainer>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
