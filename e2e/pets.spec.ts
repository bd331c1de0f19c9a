import { pickDate } from './support/device';
import { expect, test } from './support/fixtures';
import { createPet } from './support/members';

test('a member adds a pet', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/me');
  await page.getByRole('button', { name: 'Add your first pet' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Nabi');
  await page.getByRole('radio', { name: 'Cat' }).click();
  await page.getByRole('button', { name: 'Breed,' }).click();
  await page.getByRole('searchbox').fill('domestic short');
  await page.getByRole('radio', { name: 'Domestic Shorthair' }).click();
  await pickDate(page, 'Birth date', `${new Date().getFullYear() - 3}-01-01`);
  await page.getByRole('textbox', { name: 'Weight' }).fill('4,5');
  await page.getByRole('button', { name: 'Add pet' }).click();

  await expect(page.getByRole('button', { name: 'Nabi' })).toContainText(
    'Domestic Shorthair · 3 years · 4.5 kg',
  );
});

test.describe('with a pet open for editing', () => {
  test.beforeEach(async ({ page, signIn }) => {
    await createPet(await signIn());
    await page.goto('/me');
    await page.getByRole('button', { name: 'Mochi' }).click();
  });

  test('a member records what the pet avoids', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Chicken' }).click();
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Avoids chicken')).toBeVisible();
  });

  test('a member removes the pet', async ({ page }) => {
    await page.getByRole('button', { name: 'Remove Mochi' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();

    await expect(page.getByRole('button', { name: 'Add your first pet' })).toBeVisible();
  });
});
