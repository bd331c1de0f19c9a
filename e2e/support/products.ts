import { expect, type Locator, type Page } from '@playwright/test';

/** Ids of featured sample products, which are the same in every fresh database. */
export const PRODUCT_IDS = {
  salmonKibble: '1',
  duckStew: '4',
  snack: '6',
  toy: '9',
  withoutMoisture: '15',
  belowMinimum: '16',
  aboveMaximum: '17',
};

export function getProductCards(page: Page): Locator {
  return page.getByTestId('product-card').filter({ visible: true });
}

export async function searchCatalogue(page: Page, searchText: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Name, brand or barcode' }).fill(searchText);
}

export async function addComparedProduct(page: Page, brand: string, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Add a product' }).click();
  const sheet = page.getByRole('dialog', { name: 'Choose a product' });
  await sheet.getByRole('searchbox').fill(`${brand} ${name}`);
  const matchingRows = sheet.getByRole('button', { name: `${brand} ${name}` });
  await matchingRows.getByText(name, { exact: true }).click();
  await expect(sheet).toBeHidden();
}
