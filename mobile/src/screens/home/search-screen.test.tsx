import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { REFERENCE_ENTRIES } from '@/test-support/dictionary-builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi } from '@/test-support/mock-api';
import { buildProductPage, buildProductSummary } from '@/test-support/product-builders';
import { getCurrentRoute, renderScreen, setOnline } from '@/test-support/render-screen';

const enterSearchText = (text: string) => fillField('Products, brands or foods', text);

beforeEach(() => {
  mockApi('GET /dictionary', { items: REFERENCE_ENTRIES });
  mockApi('GET /products', buildProductPage([buildProductSummary({ name: 'Banana Biscuits' })]));
});

it('lists dictionary matches above products', async () => {
  await renderScreen('Search');

  await enterSearchText('banana');
  await screen.findByText('Banana Biscuits');

  const titles = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect([titles.at(0), titles.at(-1)]).toEqual(['Can they eat it?', 'Products']);
});

it('searches for a pressed example', async () => {
  await renderScreen('Search');

  await pressButton('Puppy');

  await waitFor(() => expect(getRequests('GET /products')[0]?.query.query).toBe('Puppy'));
});

it('shows the empty state when no product matches', async () => {
  mockApi('GET /products', buildProductPage([]));
  await renderScreen('Search');

  await enterSearchText('zzz');

  expect(await screen.findByText('No products for “zzz”')).toBeOnTheScreen();
});

it('opens a product request for a search without results', async () => {
  mockApi('GET /products', buildProductPage([]));
  await renderScreen('Search', { account: buildAccount() });

  await enterSearchText('zzz');
  await pressButton('Request a product');

  expect(getCurrentRoute()).toMatchObject({
    name: 'CatalogueRequestForm',
    params: { type: 'newProduct', query: 'zzz' },
  });
});

it('shows dictionary matches without the previous products when offline', async () => {
  await renderScreen('Search');
  await enterSearchText('banana');
  await screen.findByText('Banana Biscuits');

  setOnline(false);
  await enterSearchText('grape');

  expect(await screen.findAllByText(/^Grape/)).not.toEqual([]);
  expect(screen.queryByText('Banana Biscuits')).not.toBeOnTheScreen();
});
