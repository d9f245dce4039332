import type { Position } from '@harupum/domain/geofence';

import type { LocationService } from '@/services/device/location';

import { FakePermission } from './FakePermission';

export class FakeLocation extends FakePermission implements LocationService {
  /** Seoul City Hall. Set to null to simulate an error or the timeout. */
  position: Position | null = {
    latitude: 37.5665,
    longitude: 126.978,
    accuracyM: 10,
    isMocked: false,
  };
  private pause: Promise<void> = Promise.resolve();

  /** Keeps `getPosition` pending until the returned function is called. */
  pauseRequests(): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.pause = promise;
    return resolve;
  }

  async getPosition(): Promise<Position | null> {
    if (this.permission !== 'granted') return null;
    await this.pause;
    return this.position;
  }
}
