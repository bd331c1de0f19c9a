import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { selectSpecies } from '@/lib/recommendations/use-recommendations';
import { buildAccount, buildPet } from '@/test-support/builders';
import { pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi } from '@/test-support/mock-api';
import { buildProductSummary } from '@/test-support/product-builders';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';
import { buildRecommendationList } from '@/test-support/review-builders';

const ROUTE = 'GET /recommendations';
const account = buildAccount();

beforeEach(() => {
  selectSpecies('dog');
  mockApi('GET /pets', { items: [buildPet()] });
  mockApi(ROUTE, buildRecommendationList(null));
});

it('gives the reason for a ranked product', async () => {
  mockApi(ROUTE, buildRecommendationList('breed'));

  await renderScreen('Recommendations', { account });

  expect(await screen.findByText('24 Shiba Inus gave it 4.8')).toBeOnTheScreen();
});

it('requests the selected segment and category', async () => {
  await renderScreen('Recommendations', { account });

  await userEvent.press(await screen.findByRole('tab', { name: 'Age group' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Snacks' }));

  const expectedQuery = { petId: '1', segment: 'ageGroup', category: 'snack' };
  await waitFor(() => expect(getRequests(ROUTE).at(-1)?.query).toEqual(expectedQuery));
});

it('says that data is lacking above the top products', async () => {
  await renderScreen('Recommendations', { account });

  expect(await screen.findByText('Not enough data yet')).toBeOnTheScreen();
  expect(screen.getByText('Salmon & Sweet Potato Adult')).toBeOnTheScreen();
});

it('opens the pet form for a member with no pet', async () => {
  mockApi('GET /pets', { items: [] });
  await renderScreen('Recommendations', { account });

  await pressButton(/Get picks for your own pet/);

  expect(getCurrentRoute()?.name).toBe('PetForm');
});

it('lets a guest choose the species', async () => {
  await renderScreen('Recommendations');

  await userEvent.press(await screen.findByRole('radio', { name: 'Cats' }));

  expect(await screen.findByText('Top rated for cats')).toBeOnTheScreen();
  expect(getRequests(ROUTE).at(-1)?.query).toEqual({ species: 'cat' });
});

describe.each(['Home', 'Recommendations'] as const)('%s with no reviewed product', (routeName) => {
  beforeEach(async () => {
    const product = { ...buildProductSummary({ reviewCount: 0 }), segmentRating: null };
    mockApi(ROUTE, { items: [product], segment: null });
    await renderScreen(routeName);
    await screen.findByText('Salmon & Sweet Potato Adult');
  });

  it('does not call the products top rated', () => {
    expect(screen.getByRole('heading', { name: 'Products for dogs' })).toBeOnTheScreen();
  });

  it('shows no rank', () => {
    expect(screen.queryByText('1')).not.toBeOnTheScreen();
  });
});
