import type { Page, Route } from '@playwright/test';

import { captureLoadedPage, captureScreen } from '../support/capture';
import { getOfflineBanner, goOffline } from '../support/device';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { MEMBER_EMAIL } from '../support/members';

const PATHS_BY_SCREEN = {
  home: '/',
  product: '/products/1',
  recommendations: '/recommendations',
  'food-guide': '/food-guide',
  community: '/community',
  post: '/posts/1',
  trials: '/trials',
  trial: '/trials/1',
  'my-page': '/me',
  points: '/points',
  campaign: '/campaigns/1',
  notifications: '/notifications',
};

const MISSING_PATHS_BY_SCREEN = {
  product: '/products/999999',
  food: '/food-guide/999999',
  trial: '/trials/999999',
  campaign: '/campaigns/malformed-id',
};

/** Intercepts every API request except the reachability probe, so that the app stays online. */
async function interceptDataRequests(page: Page, handle: (route: Route) => unknown): Promise<void> {
  await page.route(({ origin, pathname }) => origin === API_URL && pathname !== '/health', handle);
}

test.beforeEach(async ({ signIn }) => {
  await signIn(MEMBER_EMAIL);
});

for (const [screen, path] of Object.entries(PATHS_BY_SCREEN)) {
  test(`${screen} while requests are pending`, async ({ page }) => {
    await interceptDataRequests(page, () => undefined);
    await page.goto(path);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await captureLoadedPage(page, `state-loading-${screen}`);
  });

  test(`${screen} after a server error`, async ({ page }) => {
    await interceptDataRequests(page, (route) => route.fulfill({ status: 500 }));
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(1);
    await captureScreen(page, `state-error-${screen}`);
  });

  test(`${screen} offline with an empty cache`, async ({ page }) => {
    await goOffline(page);
    await page.goto(path);
    await expect(getOfflineBanner(page)).toBeVisible();
    await captureScreen(page, `state-offline-${screen}`);
  });
}

for (const [screen, path] of Object.entries(MISSING_PATHS_BY_SCREEN)) {
  test(`${screen} that does not exist`, async ({ page }) => {
    await page.goto(path);
    await captureScreen(page, `state-missing-${screen}`);
  });
}
