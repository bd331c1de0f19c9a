import { screen, userEvent } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { mockApi } from '@/test-support/mock-api';
import { buildProductSummary } from '@/test-support/product-builders';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

it('lists the saved products', async () => {
  mockApi('GET /saved-products', {
    items: [buildProductSummary({ name: 'Duck Stew' })],
    nextCursor: null,
  });

  await renderScreen('SavedProducts', { account: buildAccount() });

  expect(await screen.findByText('Duck Stew')).toBeOnTheScreen();
});

it('opens the catalogue from the empty state', async () => {
  mockApi('GET /saved-products', { items: [], nextCursor: null });
  await renderScreen('SavedProducts', { account: buildAccount() });

  await userEvent.press(await screen.findByRole('button', { name: 'Browse products' }));

  expect(getCurrentRoute()?.name).toBe('Catalogue');
});

it('asks a guest to sign in', async () => {
  await renderScreen('SavedProducts');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
