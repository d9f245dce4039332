import type { Position } from '@harupum/domain/geofence';

import type { PermissionStatus } from './permissionStatus';

export interface LocationService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves to null without permission, after an error, or after the timeout. Never prompts. */
  getPosition: () => Promise<Position | null>;
}
