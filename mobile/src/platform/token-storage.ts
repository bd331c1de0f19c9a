import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/lib/dependencies';

const TOKEN_KEY = 'bearer-token';
const SIGNED_OUT_TOKENS_KEY = 'signed-out-tokens';
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  readSignedOutTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY)) ?? '[]'),
  writeSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), WRITE_OPTIONS),
};
