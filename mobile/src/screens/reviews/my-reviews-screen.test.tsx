import { screen } from '@testing-library/react-native';

import type { ProductReview } from '@/lib/api/generated/types.gen';
import { buildAccount } from '@/test-support/builders';
import { pressButton } from '@/test-support/form-actions';
import { mockApi } from '@/test-support/mock-api';
import { buildProductSummary } from '@/test-support/product-builders';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';
import { buildReview } from '@/test-support/review-builders';

async function renderMyReviews(reviews: ProductReview[]): Promise<void> {
  const items = reviews.map((review) => ({ ...review, product: buildProductSummary() }));
  mockApi('GET /me/reviews', { items, nextCursor: null });
  await renderScreen('MyReviews', { account: buildAccount() });
}

it('opens the reviewed product', async () => {
  await renderMyReviews([buildReview()]);

  await pressButton(/Salmon & Sweet Potato Adult/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Product', params: { productId: '1' } });
});

it('says why a review is hidden', async () => {
  await renderMyReviews([buildReview({ status: 'hidden', hiddenReason: 'pendingModeration' })]);

  expect(await screen.findByText('Hidden for now')).toBeOnTheScreen();
});

it('offers the catalogue when there is no review', async () => {
  await renderMyReviews([]);

  expect(await screen.findByRole('button', { name: 'Find a product' })).toBeOnTheScreen();
});

it('asks a guest to sign in', async () => {
  await renderScreen('MyReviews');

  expect(screen.getByText('Sign in to see the reviews you’ve written.')).toBeOnTheScreen();
});
