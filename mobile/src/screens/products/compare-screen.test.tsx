import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addToComparison } from '@/lib/products/compare-store';
import { buildAccount, buildPet } from '@/test-support/builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import {
  buildNutrientRow,
  buildProductAllergen,
  buildProductDetail,
  buildProductPage,
} from '@/test-support/product-builders';
import { renderScreen } from '@/test-support/render-screen';

const salmonKibble = buildProductDetail({
  name: 'Salmon Kibble',
  allergens: [buildProductAllergen()],
});

beforeEach(() => mockApi('GET /products/1', salmonKibble));

it('adds a product from the picker', async () => {
  mockApi('GET /products', buildProductPage([salmonKibble]));
  await renderScreen('Compare');

  await userEvent.press(screen.getByRole('button', { name: 'Add a product' }));
  await userEvent.press(await screen.findByText('Salmon Kibble'));

  expect(await screen.findByLabelText('Remove Salmon Kibble')).toBeOnTheScreen();
});

it.each([
  ['Water removed', '26.7%', '46%'],
  ['On the label', '24%', '41%'],
  ['Per 100 kcal', '6.9 g', '11.8 g'],
])(
  'shows the values of the basis "%s"',
  async (basisLabel, expectedProtein, expectedCarbohydrate) => {
    addToComparison('1');
    await renderScreen('Compare');

    await userEvent.press(await screen.findByRole('radio', { name: basisLabel }));

    expect(screen.getByLabelText('Protein')).toHaveTextContent(`Protein${expectedProtein}`);
    expect(screen.getByLabelText('Carbs, about')).toHaveTextContent(
      `Carbs, about${expectedCarbohydrate}`,
    );
  },
);

it('shows the maximum that a nutrient exceeds', async () => {
  const nutrientRows = [buildNutrientRow({ maximumPercent: 25, exceedsMaximum: true })];
  mockApi(
    'GET /products/1',
    buildProductDetail({ aafcoProfiles: [{ species: 'dog', lifeStage: 'adult', nutrientRows }] }),
  );
  addToComparison('1');

  await renderScreen('Compare');

  expect(await screen.findByText('AAFCO maximum 25%')).toBeOnTheScreen();
});

it('has a row for each allergen that the selected pet avoids', async () => {
  mockApi('GET /pets', { items: [buildPet({ avoidedAllergens: ['chicken'] })] });
  addToComparison('1');

  await renderScreen('Compare', { account: buildAccount() });

  expect(await screen.findByLabelText('Chicken')).toHaveTextContent('ChickenContainsChicken fat');
});

it('returns to the empty state when the last product is removed', async () => {
  addToComparison('1');
  await renderScreen('Compare');

  await userEvent.press(await screen.findByLabelText('Remove Salmon Kibble'));

  expect(screen.getByText('Compare foods side by side')).toBeOnTheScreen();
});

it('can be cleared when a product fails to load', async () => {
  mockApiError('GET /products/2', 500, 'INTERNAL_ERROR');
  addToComparison('2');
  await renderScreen('Compare');
  await screen.findByText('We couldn’t load this');

  await userEvent.press(screen.getByRole('button', { name: 'Clear comparison' }));

  expect(screen.getByText('Compare foods side by side')).toBeOnTheScreen();
});

it('offers a new comparison when a product does not exist', async () => {
  mockApiError('GET /products/2', 404, 'NOT_FOUND');
  addToComparison('2');
  await renderScreen('Compare');

  await userEvent.press(await screen.findByRole('button', { name: 'Start a new comparison' }));

  expect(screen.getByText('Compare foods side by side')).toBeOnTheScreen();
});

it('capitalizes the first ingredients', async () => {
  mockApi('GET /products/1', buildProductDetail({ rawMaterials: ['Salmon', 'pea fiber'] }));
  addToComparison('1');

  await renderScreen('Compare');

  expect(await screen.findByText('Pea fiber')).toBeOnTheScreen();
});

describe('a search in the picker', () => {
  function getLastSearch() {
    return getRequests('GET /products').at(-1)?.query;
  }

  beforeEach(async () => {
    mockApi('GET /products', buildProductPage([]));
    addToComparison('1');
    await renderScreen('Compare');
    await pressButton('Add one to compare');
    await fillField('Name, brand or barcode', 'senior');
  });

  it('is limited to the species of the first product', async () => {
    await waitFor(() => expect(getLastSearch()).toMatchObject({ query: 'senior', species: 'dog' }));
  });

  it('covers both species on the All tab', async () => {
    await userEvent.press(screen.getByRole('tab', { name: 'All' }));

    await waitFor(() => expect(getLastSearch()).toEqual({ query: 'senior', page: '1' }));
  });
});
