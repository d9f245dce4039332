import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  /** Resolves to null when no token is stored, and after a read error. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

const TOKEN_KEY = 'sessionToken';

export const nativeTokenStore: TokenStore = {
  // A read throws on Android when the Keystore has lost the key.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      // Readable when iOS starts the app on a locked phone, and never restored to another phone.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
