import type { Page } from '@playwright/test';

export async function chooseMenuAction(page: Page, menu: string, action: string): Promise<void> {
  await page.getByRole('button', { name: menu }).click();
  await page.getByRole('dialog', { name: menu }).getByRole('button', { name: action }).click();
}

export async function confirmAction(page: Page, label: string): Promise<void> {
  await page.getByTestId('confirm-dialog').getByRole('button', { name: label }).click();
}
