import * as SecureStore from 'expo-secure-store';

import { nativeTokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

beforeEach(() => nativeTokenStore.writeToken('token-1'));

test('readToken returns the written token', async () => {
  expect(await nativeTokenStore.readToken()).toBe('token-1');
});

test('readToken returns null after deleteToken', async () => {
  await nativeTokenStore.deleteToken();

  expect(await nativeTokenStore.readToken()).toBeNull();
});

test('readToken returns null after a read error', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));

  expect(await nativeTokenStore.readToken()).toBeNull();
});

test('writeToken binds the token to this device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
