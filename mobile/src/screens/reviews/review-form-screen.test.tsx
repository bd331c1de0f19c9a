import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { OwnReviewStatus } from '@/lib/api/generated/types.gen';
import { buildAccount, buildPet } from '@/test-support/builders';
import { fillField, pressButton } from '@/test-support/form-actions';
import { getRequests, mockApi, mockApiError } from '@/test-support/mock-api';
import { buildProductDetail } from '@/test-support/product-builders';
import {
  getCurrentRoute,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
  setOnline,
} from '@/test-support/render-screen';
import { buildOwnReviewStatus, buildReview } from '@/test-support/review-builders';

const BODY = 'He is picky and still ate it.';

async function renderReviewForm(status: Partial<OwnReviewStatus> = {}): Promise<void> {
  mockApi('GET /products/1/own-review', buildOwnReviewStatus(status));
  await renderScreen('ReviewForm', { params: { productId: '1' }, account: buildAccount() });
}

async function submitNewReview(body = BODY): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  await pressButton(/^For how long\?,/);
  await fireEventAsync(screen.getByLabelText('For how long?'), 'valueChange', 'overSixMonths');
  await fillField('Your review', body);
  await pressButton(/^Post review/);
}

beforeEach(() => {
  mockApi('GET /products/1', buildProductDetail());
  mockApi('GET /pets', {
    items: [buildPet({ id: '2', name: 'Nabi', species: 'cat' }), buildPet()],
  });
  mockApi('POST /reviews', { ...buildReview(), pointAward: { amount: 50, isLimited: false } });
  mockApi('PUT /reviews/7', { ...buildReview(), pointAward: { amount: 0, isLimited: false } });
});

it('posts the entered values with a pet of the product’s species', async () => {
  await renderReviewForm();

  await submitNewReview();

  await waitFor(() =>
    expect(getRequests('POST /reviews')[0]?.body).toEqual({
      productId: '1',
      petId: '1',
      rating: 4,
      usagePeriod: 'overSixMonths',
      body: BODY,
      photoUrls: [],
      sponsored: false,
    }),
  );
});

it('closes and reports the earned points after posting', async () => {
  await renderReviewForm();

  await submitNewReview();

  expect(await screen.findByText('Review posted. You earned 50 points.')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME);
});

it('says why a review near the daily limit earned fewer points', async () => {
  mockApi('POST /reviews', { ...buildReview(), pointAward: { amount: 10, isLimited: true } });
  await renderReviewForm();

  await submitNewReview();

  expect(
    await screen.findByText(/You earned 10 points. You’ve reached today’s points limit./),
  ).toBeOnTheScreen();
});

it('shows no ad', async () => {
  await renderReviewForm();

  await screen.findByLabelText('Your review');

  expect(screen.queryByText('Ad')).toBeNull();
});

it('blocks a body under 20 characters', async () => {
  await renderReviewForm();

  await submitNewReview('Very tasty');

  expect(await screen.findByText('Use at least 20 characters.')).toBeOnTheScreen();
  expect(getRequests('POST /reviews')).toEqual([]);
});

it('names each missing choice', async () => {
  mockApi('GET /pets', { items: [] });
  await renderReviewForm();

  await pressButton(/^Post review/);

  expect(await screen.findByText('Choose a rating from 1 to 5 stars.')).toBeOnTheScreen();
  expect(screen.getByText('Choose or add the pet who tried it.')).toBeOnTheScreen();
  expect(screen.getByText('Choose how long you used it.')).toBeOnTheScreen();
});

it('keeps the text when the server refuses a link', async () => {
  mockApiError('POST /reviews', 422, 'PROMOTIONAL_CONTENT', 'body');
  await renderReviewForm();

  await submitNewReview();

  expect(await screen.findByText(/can’t include links/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(BODY);
});

it('becomes an edit with the typed text when another device has posted first', async () => {
  mockApiError('POST /reviews', 409, 'REVIEW_EXISTS');
  await renderReviewForm();
  await screen.findByLabelText('Your review');
  mockApi('GET /products/1/own-review', buildOwnReviewStatus({ review: buildReview() }));

  await submitNewReview();

  expect(await screen.findByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(BODY);
});

it('promises no points at the daily limit', async () => {
  await renderReviewForm({ pointAmount: 0 });

  expect(await screen.findByRole('button', { name: 'Post review' })).toBeOnTheScreen();
});

it('updates an existing review whose pet was deleted', async () => {
  await renderReviewForm({ review: buildReview({ petId: null }) });
  await userEvent.press(await screen.findByRole('radio', { name: '2 stars' }));

  await pressButton('Save changes');

  await screen.findByText('Review updated.');
  expect(getRequests('PUT /reviews/7')[0]?.body).toMatchObject({
    petId: null,
    rating: 2,
    body: 'Her coat is softer after three weeks.',
  });
});

it('replaces the disclosure checkbox with a notice for a trial review', async () => {
  await renderReviewForm({ isTrialReview: true });

  expect(await screen.findByText('This is your free trial review')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it('shows the reason instead of the form for a hidden review', async () => {
  await renderReviewForm({ hiddenReason: 'violation' });

  expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your review')).not.toBeOnTheScreen();
});

it('stays editable offline with submit disabled', async () => {
  await renderReviewForm();
  await screen.findByLabelText('Your review');

  setOnline(false);
  await fillField('Your review', BODY);

  expect(screen.getByText('Draft saved · 29/2,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Post review/ })).toBeDisabled();
});
