import { expect, test } from './support/fixtures';
import { MODERATOR_EMAIL } from './support/members';
import { createProduct } from './support/moderation';

test('a product edit reaches the Product screen and the audit log', async ({ page, signIn }) => {
  const product = await createProduct();
  await signIn(MODERATOR_EMAIL);
  await page.goto('/me');
  await page.getByRole('button', { name: /^Moderator/ }).click();
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('button', { name: /^Products/ }).click();
  await page.getByRole('searchbox').fill(product.name);
  await page.getByRole('button', { name: product.name }).click();

  await page.getByRole('textbox', { name: 'Protein' }).fill('27');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Product saved.')).toBeVisible();

  await page.goto('/moderator/audit-log');
  await page.getByRole('button', { name: `Edited a product Quillby ${product.name}` }).click();
  await expect(page.getByTestId('change-protein')).toHaveText(/Before\s*24%\s*After\s*27%/);
  await page.goto(`/products/${product.id}`);
  await expect(page.getByTestId('nutrient-protein')).toContainText('30.0% DM');
});

test('a suspended member sees the reason until reinstatement', async ({
  page,
  signIn,
  createMember,
}) => {
  const { account } = await createMember();
  const moderator = await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator/members');
  await page.getByRole('searchbox').fill(account.email);
  await expect(page.getByTestId('member-row')).toHaveCount(1);

  await page.getByRole('button', { name: 'Suspend', exact: true }).click();
  await page.getByLabel('Reason').fill('Repeated advertising.');
  await page.getByRole('button', { name: 'Suspend member' }).click();
  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();

  await signIn(account.email);
  await page.goto('/me');
  await expect(page.getByText('Reason: Repeated advertising.')).toBeVisible();
  await moderator.post(`/moderator/members/${account.id}/reinstate`);
  await expect(page.getByText('Your account is suspended')).toBeHidden();
});
