import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { reportAsNewMembers } from '../support/community';
import { addPhoto } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createPet, MEMBER_EMAIL } from '../support/members';
import { createReview, fillReviewForm } from '../support/reviews';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '64px';
    heading.scrollIntoView();
  });
}

test('product reviews', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/products/1');
  await expect(page.getByTestId('review-card')).toHaveCount(3);
  await page.getByRole('checkbox', { name: /^coat / }).click();
  await scrollToHeading(page, 'Reviews');
  await captureScreen(page, 'product-reviews');
  await page.goto('/products/1/reviews');
  await captureScreen(page, 'review-list');
});

test('review form', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/review-form/1');
  await page.getByRole('button', { name: 'Post review' }).click();
  await captureScreen(page, 'review-form-errors');
  await fillReviewForm(page);
  await addPhoto(page);
  await expect(page.getByText('1/5')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.getByText('Northpaw', { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'review-form');
});

test('hidden review', async ({ page, signIn }) => {
  const review = await createReview(await signIn(), '22');
  await reportAsNewMembers('review', review.id, 3);
  await page.goto('/review-form/22');
  await captureScreen(page, 'review-hidden');
});

test('my reviews and recommendations', async ({ page, signIn }) => {
  await signIn(MEMBER_EMAIL);
  await page.goto('/my-reviews');
  await captureScreen(page, 'my-reviews');
  await page.goto('/recommendations');
  await captureScreen(page, 'recommendations');
});

test('recommendations without a ranking', async ({ page, signIn }) => {
  await page.goto('/recommendations');
  await captureScreen(page, 'recommendations-guest');
  await createPet(await signIn(), { species: 'cat' });
  await page.reload();
  await captureScreen(page, 'recommendations-fallback');
});

test('recommendations on Home', async ({ page, signIn }) => {
  await page.goto('/');
  await scrollToHeading(page, 'Top rated for dogs');
  await captureScreen(page, 'home-recommendations-guest');
  await signIn(MEMBER_EMAIL);
  await page.reload();
  await scrollToHeading(page, 'Picked for Mochi');
  await captureScreen(page, 'home-recommendations');
});
