import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../services';

const TOKEN_KEY = 'sessionToken';

export const tokenStorage: TokenStorage = {
  // A read throws when the key that encrypted the token is gone, as after a reinstall.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),

  writeToken(token) {
    if (token === null) return SecureStore.deleteItemAsync(TOKEN_KEY);
    // A backup must not carry the session to another phone.
    return SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
};
