import { tokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

beforeEach(() => tokenStorage.writeToken('token-1'));

it('reads the written token', async () => {
  expect(await tokenStorage.readToken()).toBe('token-1');
});

it('reads null after deletion', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});
