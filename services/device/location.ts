import type { Position } from '@harupum/domain/geofence';
import { MS_PER_SECOND } from '@harupum/domain/time';
import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

import type { Permission, PermissionStatus } from './permission';

export interface LocationService extends Permission {
  /** Resolves to null without permission, after an error, or after the timeout. Never prompts. */
  getPosition: () => Promise<Position | null>;
}

const LOCATION_TIMEOUT_MS = 8 * MS_PER_SECOND;
const MAX_CACHED_POSITION_AGE_MS = 10 * MS_PER_SECOND;
const MAX_CACHED_POSITION_ERROR_M = 50;

async function getPermission(): Promise<PermissionStatus> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

async function readPosition(): Promise<Position | null> {
  if ((await getPermission()) !== 'granted') return null;

  const cachedLocation = await Location.getLastKnownPositionAsync({
    maxAge: MAX_CACHED_POSITION_AGE_MS,
    requiredAccuracy: MAX_CACHED_POSITION_ERROR_M,
  });
  const { coords, mocked } =
    cachedLocation ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }));
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked ?? false,
  };
}

export const nativeLocation: LocationService = {
  getPermission,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  // getCurrentPositionAsync has no timeout of its own and may never settle.
  getPosition: () => withTimeout(readPosition, LOCATION_TIMEOUT_MS).catch(() => null),
};
