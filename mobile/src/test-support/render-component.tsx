import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { SheetHost } from '@/components/ui/sheet-host';
import { i18n } from '@/lib/i18n/i18n';
import { queryClient } from '@/lib/query/query-client';

function Providers({ children }: { children: ReactNode }) {
  return (
    <QueryClientProvider client={queryClient}>
      <I18nextProvider i18n={i18n}>
        <NavigationContainer>
          <SheetHost>{children}</SheetHost>
        </NavigationContainer>
      </I18nextProvider>
    </QueryClientProvider>
  );
}

/** Renders a shared component on its own. Screens are rendered with `renderScreen`. */
export function renderComponent(element: ReactElement): void {
  render(element, { wrapper: Providers });
}
