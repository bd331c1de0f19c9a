import { test as baseTest, expect } from '@playwright/test';

import { STORAGE_KEYS } from '../../dev/app/browser/storage-keys';
import { type ApiClient, createApiClient } from './api-client';
import { setStorageOnNextLoad } from './device';
import { API_URL } from './environment';
import { createMember, type Member } from './members';

interface Fixtures {
  guestApi: ApiClient;
  createMember: typeof createMember;
  /** Signs the page in from its next load on. Without `email` it creates a new member. */
  signIn: (email?: string) => Promise<Member>;
  /** Moves the API's clock and runs its scheduled jobs. The clock is reset after the test. */
  setClockOffset: (offsetSeconds: number) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await setStorageOnNextLoad(page, { [STORAGE_KEYS.apiUrl]: API_URL });
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  guestApi: createApiClient(),

  createMember: async ({}, use) => use(createMember),

  signIn: async ({ page }, use) => {
    await use(async (email) => {
      const member = await createMember(email);
      await setStorageOnNextLoad(page, {
        [STORAGE_KEYS.token]: member.token,
        session: JSON.stringify({ state: { ownerId: member.account.id }, version: 0 }),
      });
      return member;
    });
  },

  setClockOffset: async ({ guestApi }, use) => {
    await use((offsetSeconds) => guestApi.post('/dev/clock', { offsetSeconds }));
    await guestApi.post('/dev/clock', { offsetSeconds: 0 });
  },
});

export { expect };
