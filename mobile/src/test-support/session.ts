import type { Account } from '@/lib/api/generated/types.gen';
import { startSession } from '@/lib/auth/session';

import { buildAccount } from './builders';
import { mockApi } from './mock-api';

export async function signInAccount(account: Account = buildAccount()): Promise<void> {
  mockApi('GET /me', account);
  await startSession({ token: `token-${account.id}`, user: account, isNewUser: false });
}
