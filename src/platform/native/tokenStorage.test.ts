import * as SecureStore from 'expo-secure-store';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('reads the stored token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('token');
  expect(await tokenStorage.readToken()).toBe('token');
});

it('treats an undecryptable token as absent', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt the value'));
  expect(await tokenStorage.readToken()).toBeNull();
});

it('stores the token for this device only', async () => {
  await tokenStorage.writeToken('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

it('deletes the token for null', async () => {
  await tokenStorage.writeToken(null);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sessionToken');
});

it('reads back the tokens to revoke', async () => {
  await tokenStorage.writeTokensToRevoke(['first', 'second']);
  const [storedKey, storedValue = null] = jest.mocked(SecureStore.setItemAsync).mock.lastCall ?? [];
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => (key === storedKey ? storedValue : null));
  expect(await tokenStorage.readTokensToRevoke()).toEqual(['first', 'second']);
});

it('deletes the entry when no token is left to revoke', async () => {
  await tokenStorage.writeTokensToRevoke([]);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('tokensToRevoke');
});
