import type { Email } from 'postal-mime';

import { STORAGE_KEYS } from '../dev/app/browser/storage-keys';
import { setStorageOnNextLoad } from './support/device';
import { test as baseTest, expect } from './support/fixtures';
import { startProductionApi, startSmtpServer } from './support/production-server';
import { SECOND_API_URL } from './support/second-api';
import { enterCodeFromText, requestCode, skipWelcomeSteps } from './support/sign-in';

const test = baseTest.extend<{ receivedEmails: Email[] }>({
  page: async ({ page }, use, testInfo) => {
    const stopApi = await startProductionApi(testInfo.outputPath('media'));
    await setStorageOnNextLoad(page, { [STORAGE_KEYS.apiUrl]: SECOND_API_URL });
    // The production API serves phones and sends no CORS headers; fulfilling a route adds them.
    await page.route(`${SECOND_API_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await use(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await stopApi();
  },

  receivedEmails: async ({}, use) => {
    const emails: Email[] = [];
    const stopSmtpServer = await startSmtpServer((email) => emails.push(email));
    await use(emails);
    await stopSmtpServer();
  },
});

// The setup migrates a database and starts a server.
test.slow();

test('the production server signs a member in with a code sent over SMTP', async ({
  page,
  receivedEmails,
}) => {
  await page.goto('/me');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await requestCode(page, 'Sam@Example.com');
  await enterCodeFromText(page, receivedEmails[0]?.text);
  await skipWelcomeSteps(page);

  await expect(page.getByRole('button', { name: 'Add your first pet' })).toBeVisible();
  expect(receivedEmails).toMatchObject([{ to: [{ address: 'sam@example.com' }] }]);
});
