import type { Page } from '@playwright/test';

import type { SavedReview } from '@/lib/api/generated/types.gen';

import { pickDate } from './device';
import { createPet, type Member } from './members';

export const REVIEW_BODY = 'He is picky and still ate it on day one. The pieces are a little big.';

/** Registers a dog for `author`, and posts a 4-star review. */
export async function createReview(
  author: Member,
  productId: string,
  body = REVIEW_BODY,
): Promise<SavedReview> {
  const { id: petId } = await createPet(author);
  return author.post('/reviews', {
    productId,
    petId,
    rating: 4,
    usagePeriod: 'oneToSixMonths',
    body,
  });
}

export async function fillReviewForm(page: Page, body = REVIEW_BODY): Promise<void> {
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('For how long?').selectOption({ label: '1–6 months' });
  await page.getByRole('textbox', { name: 'Your review' }).fill(body);
}

/** Fills in and submits the open pet form. */
export async function submitAdultBeagle(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Breed,' }).click();
  await page.getByRole('searchbox', { name: 'Search breeds' }).fill('Beagle');
  await page.getByText('Beagle', { exact: true }).click();
  await pickDate(page, 'Birth date', `${new Date().getFullYear() - 3}-01-01`);
  await page.getByRole('button', { name: 'Add pet' }).click();
}
