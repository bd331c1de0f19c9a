import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { openTab } from '@/lib/navigation/navigation-ref';
import { recordSearch } from '@/lib/products/recent-searches-store';
import { buildProductQueryOptions } from '@/lib/products/use-product';
import { queryClient } from '@/lib/query/query-client';
import { buildAccount, buildPet } from '@/test-support/builders';
import { getRequests, mockApi } from '@/test-support/mock-api';
import {
  buildProductAllergen,
  buildProductDetail,
  buildProductPage,
  buildProductSummary,
} from '@/test-support/product-builders';
import { renderScreen, setOnline } from '@/test-support/render-screen';

const salmonKibble = buildProductSummary({
  name: 'Salmon Kibble',
  avgRating: 4.66,
  reviewCount: 128,
  allergens: [buildProductAllergen()],
});
const duckStew = buildProductSummary({ id: '2', name: 'Duck Stew' });

function getSearchField() {
  return screen.getByLabelText('Name, brand or barcode');
}

function getLastSearch() {
  return getRequests('GET /products').at(-1)?.query;
}

async function renderForPetAvoidingChicken() {
  mockApi('GET /pets', { items: [buildPet({ avoidedAllergens: ['chicken'] })] });
  await renderScreen('Catalogue', { account: buildAccount() });
}

beforeEach(() => mockApi('GET /products', buildProductPage([salmonKibble, duckStew])));

it('shows the rating and review count on a card', async () => {
  await renderScreen('Catalogue');

  expect(await screen.findByLabelText('Rated 4.7 from 128 reviews')).toBeOnTheScreen();
});

it('does not re-render a card that stays in the results while typing', async () => {
  await renderScreen('Catalogue');
  const propsBeforeTyping = (await screen.findByText('Salmon Kibble')).props;
  mockApi('GET /products', buildProductPage([{ ...salmonKibble }]));

  await userEvent.type(getSearchField(), 'salmon');
  await screen.findByText('1 product');

  // Each render of the card creates a new props object for its name.
  expect(screen.getByText('Salmon Kibble').props).toBe(propsBeforeTyping);
});

it('shows the name on Product before its request completes', async () => {
  mockApi('GET /products/2', () => new Promise(() => {}));
  await renderScreen('Catalogue');

  fireEvent.press(await screen.findByText('Duck Stew'));

  expect(screen.getByRole('heading', { name: 'Duck Stew' })).toBeOnTheScreen();
});

it('requests the selected sort order', async () => {
  await renderScreen('Catalogue');

  await userEvent.press(screen.getByRole('button', { name: 'Most reviewed' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Top rated' }));

  await waitFor(() => expect(getLastSearch()?.sort).toBe('topRated'));
});

it('discards filter changes when the sheet is closed without Apply', async () => {
  await renderScreen('Catalogue');
  await userEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Adult' }));

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await userEvent.press(screen.getByRole('button', { name: 'Filters' }));

  expect(screen.getByRole('radio', { name: 'Any' })).toBeChecked();
});

it('replaces the filters with a search sent from another tab', async () => {
  await renderScreen('Catalogue');
  await userEvent.press(screen.getByRole('tab', { name: 'Cats' }));

  act(() => openTab('Catalogue', { query: 'duck' }));

  await waitFor(() =>
    expect(getLastSearch()).toEqual({ query: 'duck', sort: 'mostReviewed', page: '1' }),
  );
});

it('fills the search field from a recent search', async () => {
  recordSearch('duck');
  await renderScreen('Catalogue');

  await userEvent.press(await screen.findByRole('button', { name: 'duck' }));

  expect(getSearchField()).toHaveDisplayValue('duck');
});

it('offers to clear the filters when they leave no results', async () => {
  mockApi('GET /products', ({ query }) => buildProductPage(query.category ? [] : [duckStew]));
  await renderScreen('Catalogue');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Toys' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Duck Stew')).toBeOnTheScreen();
});

it('names the ingredient that the selected pet avoids on a card', async () => {
  await renderForPetAvoidingChicken();

  expect(await screen.findByLabelText('Contains chicken')).toBeOnTheScreen();
  expect(screen.getByText('“Chicken fat”')).toBeOnTheScreen();
});

it('omits the allergen badge on a product for the other species', async () => {
  const catFood = { ...salmonKibble, id: '3', species: 'cat' as const };
  mockApi('GET /products', buildProductPage([salmonKibble, catFood]));

  await renderForPetAvoidingChicken();

  expect(await screen.findAllByLabelText('Contains chicken')).toHaveLength(1);
});

it('marks a card whose label cannot be checked for the selected pet', async () => {
  mockApi('GET /products', buildProductPage([buildProductSummary({ hasUnknownAllergens: true })]));

  await renderForPetAvoidingChicken();

  expect(await screen.findByText('Can’t check label')).toBeOnTheScreen();
});

it('excludes the allergens of the selected pet on request', async () => {
  await renderForPetAvoidingChicken();

  await userEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Hide what Mochi avoids' }));
  await userEvent.press(screen.getByRole('button', { name: 'Apply' }));

  await waitFor(() => expect(getLastSearch()?.excludedAllergens).toBe('chicken'));
});

it('searches the viewed products while offline, ignoring accents', async () => {
  for (const product of [salmonKibble, duckStew]) {
    queryClient.setQueryData(
      buildProductQueryOptions(product.id).queryKey,
      buildProductDetail(product),
    );
  }
  setOnline(false);

  await renderScreen('Catalogue', { params: { query: 'stéw' } });

  expect(await screen.findByTestId('product-card')).toHaveTextContent(/Duck Stew/);
});

it('does not repeat the brand in the name on a card', async () => {
  mockApi('GET /products', buildProductPage([{ ...duckStew, name: 'Northpaw Duck Stew' }]));

  await renderScreen('Catalogue');

  expect(await screen.findByText('Duck Stew')).toBeOnTheScreen();
});

describe('with a selected cat and a dog that avoids chicken', () => {
  beforeEach(async () => {
    const cat = buildPet({ id: '1', name: 'Olive', species: 'cat', avoidedAllergens: [] });
    const dog = buildPet({ id: '2', name: 'Biscuit', avoidedAllergens: ['chicken'] });
    mockApi('GET /pets', { items: [cat, dog] });
    await renderScreen('Catalogue', { account: buildAccount() });
    await screen.findByText('Salmon Kibble');
  });

  it('shows the dog’s warning on a dog food', async () => {
    expect(await screen.findByLabelText('Contains chicken')).toBeOnTheScreen();
  });

  it('offers the dog’s allergen filter on the Dogs tab', async () => {
    await userEvent.press(screen.getByRole('tab', { name: 'Dogs' }));
    await userEvent.press(screen.getByRole('button', { name: 'Filters' }));

    expect(await screen.findByText('Hide what Biscuit avoids')).toBeOnTheScreen();
  });
});
