import type { TokenStore } from '@/services/device/tokenStore';

export class FakeTokenStore implements TokenStore {
  /** Set to null to simulate a read error, which the native store reports as no token. */
  token: string | null = null;

  readToken(): Promise<string | null> {
    return Promise.resolve(this.token);
  }

  writeToken(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  deleteToken(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }
}
