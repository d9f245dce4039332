import type { NetworkStatus } from '@/services/device/networkStatus';

/** Reports a status only; it does not block requests. */
export class FakeNetworkStatus implements NetworkStatus {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }
}
