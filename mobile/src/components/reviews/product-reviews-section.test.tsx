import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount, buildPet } from '@/test-support/builders';
import { pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { buildProductDetail } from '@/test-support/product-builders';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';
import { buildReview, buildReviewPage } from '@/test-support/review-builders';

const REVIEWS_ROUTE = 'GET /products/1/reviews';
const params = { productId: '1' };

async function pressChip(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

function getLastQuery() {
  return getRequests(REVIEWS_ROUTE).at(-1)?.query;
}

beforeEach(() => {
  const keywords = [{ word: 'coat', count: 4 }];
  mockApi('GET /products/1', buildProductDetail({ reviewCount: 4, avgRating: 5, keywords }));
  mockApi('GET /pets', { items: [buildPet()] });
  mockApi(REVIEWS_ROUTE, buildReviewPage([buildReview({ sponsored: true })]));
});

it('shows the pet, usage period and label of a review', async () => {
  await renderScreen('Product', { params });

  expect(await screen.findByText('Shiba Inu · Adult · used 1–6 months')).toBeOnTheScreen();
  expect(screen.getByText('Sponsored')).toBeOnTheScreen();
});

it('highlights the selected keyword', async () => {
  mockApi(REVIEWS_ROUTE, ({ query }) =>
    buildReviewPage([buildReview({ highlightedWords: query.keyword ? [query.keyword] : [] })]),
  );
  await renderScreen('Product', { params });

  await pressChip('coat 4');

  expect(await screen.findByTestId('highlighted-word')).toHaveTextContent('coat');
});

it('counts a keyword without the reviews of blocked members', async () => {
  const viewerCounts = { reviewCount: 3, keywords: [{ word: 'coat', count: 3 }] };
  mockApi(REVIEWS_ROUTE, { ...buildReviewPage([buildReview()]), viewerCounts });

  await renderScreen('Product', { params, account: buildAccount() });

  expect(await screen.findByRole('checkbox', { name: 'coat 3' })).toBeOnTheScreen();
  expect(getRequests(REVIEWS_ROUTE)).toHaveLength(1);
});

it('combines the star, breed and sponsorship filters', async () => {
  await renderScreen('Product', { params, account: buildAccount() });

  await pressChip('Pets like Mochi');
  await pressChip('Not sponsored');
  await pressButton('All ratings');
  await userEvent.press(screen.getByRole('radio', { name: '2 stars' }));

  await waitFor(() =>
    expect(getLastQuery()).toEqual({ breedId: '10', excludeSponsored: 'true', rating: '2' }),
  );
});

it('clears filters that match nothing', async () => {
  await renderScreen('Product', { params });
  await screen.findByTestId('review-card');
  mockApi(REVIEWS_ROUTE, buildReviewPage([]));
  await pressChip('Not sponsored');

  await pressButton('Clear filters');

  expect(screen.getByRole('checkbox', { name: 'Not sponsored' })).not.toBeChecked();
});

it('opens the whole list with the same filters', async () => {
  const items = ['1', '2', '3', '4'].map((id) => buildReview({ id }));
  mockApi(REVIEWS_ROUTE, buildReviewPage(items));
  await renderScreen('Product', { params });
  await pressChip('coat 4');

  await pressButton('See all matching reviews');

  await waitFor(() => expect(screen.getAllByTestId('review-card')).toHaveLength(4));
  expect(screen.getByRole('checkbox', { name: 'coat 4' })).toBeChecked();
});

it('retries reviews that failed to load', async () => {
  mockApiError(REVIEWS_ROUTE, 500, 'INTERNAL_ERROR');
  await renderScreen('Product', { params });
  await screen.findByText('We couldn’t load this');
  mockApi(REVIEWS_ROUTE, buildReviewPage([buildReview()]));

  await pressButton('Try again');

  expect(await screen.findByTestId('review-card')).toBeOnTheScreen();
});

it('invites the first review', async () => {
  mockApi('GET /products/1', buildProductDetail());

  await renderScreen('Product', { params });

  expect(await screen.findByText('Be the first to review')).toBeOnTheScreen();
});

it('signs a guest in before the review form', async () => {
  await renderScreen('Product', { params });

  await pressButton('Write review');

  expect(getCurrentRoute()?.name).toBe('SignIn');
});
