import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { ProductDetail, ProductFields } from '@/lib/api/generated/types.gen';

import { createMember, MODERATOR_EMAIL } from './members';

export function generateProductName(): string {
  return `Supper ${randomUUID().slice(0, 8)}`;
}

/** Creates a product that a test may change without affecting the sample products. */
export async function createProduct(fields: Partial<ProductFields> = {}): Promise<ProductDetail> {
  const moderator = await createMember(MODERATOR_EMAIL);
  return moderator.post('/moderator/products', {
    brand: 'Quillby',
    name: generateProductName(),
    category: 'food',
    species: 'dog',
    lifeStage: 'adult',
    rawMaterials: ['Herring', 'Millet'],
    analysis: { protein: 24, fat: 14, moisture: 10 },
    ...fields,
  });
}

export function getRequestCard(page: Page, productName: string): Locator {
  return page.getByTestId('request-card').filter({ hasText: productName, visible: true });
}

export async function openQueuedRequest(page: Page, productName: string): Promise<void> {
  await page.goto('/moderator');
  await page.getByRole('tab', { name: /^Requests/ }).click();
  await getRequestCard(page, productName).click();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
}
