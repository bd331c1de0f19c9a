import { expect, test } from './support/fixtures';
import { MODERATOR_EMAIL } from './support/members';
import { causeRenderError } from './support/render-error';

test('the recovery screen leads from a render error to Home', async ({ page }) => {
  await causeRenderError(page);
  await page.getByRole('button', { name: 'Back to Home' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a moderator sees an uncaught error without its user text', async ({ page, signIn }) => {
  await signIn(MODERATOR_EMAIL);
  await page.goto('/moderator');
  await page.getByRole('tab', { name: 'Manage' }).click();

  const response = page.waitForResponse('**/error-reports');
  await page.evaluate(() => {
    const error = new SyntaxError('JSON Parse error: Mochi has been sick');
    dispatchEvent(new ErrorEvent('error', { error }));
  });
  expect((await response).request().postData()).not.toContain('Mochi');

  await page.getByRole('button', { name: 'Error reports' }).click();
  await expect(page.getByText('SyntaxError: JSON Parse error', { exact: true })).toBeVisible();
});
