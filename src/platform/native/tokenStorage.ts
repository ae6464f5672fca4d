import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../services';

const TOKEN_KEY = 'sessionToken';
const TOKENS_TO_REVOKE_KEY = 'tokensToRevoke';
/** A bearer token contains no space. */
const TOKEN_SEPARATOR = ' ';

/** A read throws when the key that encrypted the value is gone, as after a reinstall. */
function readValue(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key).catch(() => null);
}

function writeValue(key: string, value: string | null): Promise<void> {
  if (!value) return SecureStore.deleteItemAsync(key);
  // A backup must not carry a session to another phone.
  return SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
}

export const tokenStorage: TokenStorage = {
  readToken: () => readValue(TOKEN_KEY),
  writeToken: (token) => writeValue(TOKEN_KEY, token),
  readTokensToRevoke: async () => (await readValue(TOKENS_TO_REVOKE_KEY))?.split(TOKEN_SEPARATOR) ?? [],
  writeTokensToRevoke: (tokens) => writeValue(TOKENS_TO_REVOKE_KEY, tokens.join(TOKEN_SEPARATOR)),
};
