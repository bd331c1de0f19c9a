import type { Locator, Page } from '@playwright/test';

import type { ProductDetail } from '@/lib/api/generated/types.gen';

import { addPhoto, getOfflineBanner, goOffline, waitUntilCached } from './support/device';
import { confirmAction } from './support/dialogs';
import { expect, test } from './support/fixtures';
import { createPet } from './support/members';
import { PRODUCT_IDS } from './support/products';
import { createReview, fillReviewForm, REVIEW_BODY, submitAdultBeagle } from './support/reviews';

const PRODUCT_ID = PRODUCT_IDS.duckStew;
const PRODUCT_PATH = `/products/${PRODUCT_ID}`;

function getBodyInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Your review' });
}

async function openReviewForm(page: Page): Promise<void> {
  await page.goto(PRODUCT_PATH);
  await page.getByRole('button', { name: 'Write review' }).click();
}

test('acceptance check 4: a review of 10 characters is blocked with a length message', async ({
  page,
  signIn,
}) => {
  const member = await signIn();
  await createPet(member);
  await openReviewForm(page);
  await fillReviewForm(page, 'Very tasty');

  await page.getByRole('button', { name: 'Post review' }).click();

  await expect(page.getByText('Use at least 20 characters.')).toBeVisible();
  expect(await member.get('/me/review-count')).toEqual({ reviewCount: 0 });
});

test('acceptance check 5: a second review opens the existing one for editing', async ({
  page,
  signIn,
}) => {
  await createPet(await signIn());
  await openReviewForm(page);
  await fillReviewForm(page);
  await page.getByRole('button', { name: 'Post review' }).click();

  await page.getByRole('button', { name: 'Edit review' }).click();

  await expect(page.getByRole('heading', { name: 'Edit your review' })).toBeVisible();
  await expect(getBodyInput(page)).toHaveValue(REVIEW_BODY);
});

test('acceptance check 9: a viewed product shows offline with Write review disabled', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto(PRODUCT_PATH);
  await waitUntilCached(page, 'listProductReviews');

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Duck & Pumpkin Stew' })).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByTestId('review-card')).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Write review' })).toBeDisabled();
});

test('a posted review earns 50 points and shows with its photo and label', async ({
  page,
  signIn,
}) => {
  await createPet(await signIn());
  await openReviewForm(page);
  await fillReviewForm(page, 'The sample bag was gone in a week.');
  await addPhoto(page);
  await page.getByRole('checkbox', { name: 'I received this free or paid' }).click();

  await page.getByRole('button', { name: 'Post review · earn 50 points' }).click();

  await expect(page.getByText('Review posted. You earned 50 points.')).toBeVisible();
  const card = page.getByTestId('review-card').first();
  await expect(card).toContainText('The sample bag was gone in a week.');
  await expect(card).toContainText('Sponsored');
  await expect(card.getByRole('button', { name: 'View photo 1 of 1' })).toBeVisible();
});

test('a review draft persists across a restart', async ({ page, signIn }) => {
  await signIn();
  await openReviewForm(page);
  await fillReviewForm(page);

  await page.reload();

  await expect(getBodyInput(page)).toHaveValue(REVIEW_BODY);
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
});

test('a pet added from the form is selected and the text stays', async ({ page, signIn }) => {
  await signIn();
  await openReviewForm(page);
  await fillReviewForm(page);

  await page.getByRole('button', { name: 'Add a dog' }).click();
  await submitAdultBeagle(page, 'Bori');

  await expect(page.getByRole('radio', { name: 'Bori' })).toBeChecked();
  await expect(getBodyInput(page)).toHaveValue(REVIEW_BODY);
});

test('an edit shows in My reviews', async ({ page, signIn }) => {
  await createReview(await signIn(), PRODUCT_ID);
  await page.goto('/me');
  await page.getByRole('button', { name: 'My reviews' }).click();
  await page.getByRole('button', { name: 'Review options' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();

  await getBodyInput(page).fill('After a month he has lost interest in it.');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(getBodyInput(page)).toBeHidden();
  await expect(page.getByText('After a month he has lost interest in it.')).toBeVisible();
});

test('deleting a review removes it and its points', async ({ page, signIn }) => {
  const member = await signIn();
  await createReview(member, PRODUCT_ID);
  await page.goto('/my-reviews');
  await page.getByRole('button', { name: 'Review options' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();

  await confirmAction(page, 'Delete');

  await expect(page.getByText('No reviews yet')).toBeVisible();
  expect(await member.get('/points')).toMatchObject({ balance: 0 });
});

test('a keyword chip lists as many reviews as it counts, each with a highlight', async ({
  page,
  guestApi,
}) => {
  const productPath = `/products/${PRODUCT_IDS.salmonKibble}`;
  const { keywords } = await guestApi.get<ProductDetail>(productPath);
  const { word, count } = keywords.at(0) ?? { word: '', count: 0 };
  // The list is virtualized, so every card must fit in the viewport.
  await page.setViewportSize({ width: 390, height: 3000 });
  await page.goto(productPath);

  await page.getByRole('checkbox', { name: `${word} ${count}` }).click();
  await page.getByRole('button', { name: 'See all matching reviews' }).click();

  const cards = page.getByTestId('review-card').filter({ visible: true });
  await expect(cards).toHaveCount(count);
  await expect(cards.filter({ has: page.getByTestId('highlighted-word') })).toHaveCount(count);
});
