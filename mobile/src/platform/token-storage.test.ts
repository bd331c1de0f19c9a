import { tokenStorage } from './token-storage';

const mockItems = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockItems.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockItems.set(key, value),
  deleteItemAsync: async (key: string) => mockItems.delete(key),
}));

beforeEach(async () => {
  mockItems.clear();
  await tokenStorage.writeToken('token-1');
});

it('reads the written token', async () => {
  expect(await tokenStorage.readToken()).toBe('token-1');
});

it('reads null after deletion', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('reads no signed-out tokens before the first sign-out', async () => {
  expect(await tokenStorage.readSignedOutTokens()).toEqual([]);
});

it('stores signed-out tokens apart from the token of the session', async () => {
  await tokenStorage.writeSignedOutTokens(['token-2', 'token-3']);

  expect(await tokenStorage.readSignedOutTokens()).toEqual(['token-2', 'token-3']);
  expect(await tokenStorage.readToken()).toBe('token-1');
});
