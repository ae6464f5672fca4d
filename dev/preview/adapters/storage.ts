import type { KeyValueStorage, TokenStorage } from '@/platform/services';
import { STORAGE_KEYS } from '../deviceState';

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(STORAGE_KEYS.appPrefix + key),
  setItem: async (key, value) => sessionStorage.setItem(STORAGE_KEYS.appPrefix + key, value),
  removeItem: async (key) => sessionStorage.removeItem(STORAGE_KEYS.appPrefix + key),
};

export const tokenStorage: TokenStorage = {
  readToken: async () => sessionStorage.getItem(STORAGE_KEYS.token),
  async writeToken(token) {
    if (token === null) sessionStorage.removeItem(STORAGE_KEYS.token);
    else sessionStorage.setItem(STORAGE_KEYS.token, token);
  },
  readTokensToRevoke: async () => JSON.parse(sessionStorage.getItem(STORAGE_KEYS.tokensToRevoke) ?? '[]') as string[],
  writeTokensToRevoke: async (tokens) => sessionStorage.setItem(STORAGE_KEYS.tokensToRevoke, JSON.stringify(tokens)),
};

export function clearKeyValueStorage(): void {
  for (const key of Object.keys(sessionStorage)) {
    if (key.startsWith(STORAGE_KEYS.appPrefix)) sessionStorage.removeItem(key);
  }
}
