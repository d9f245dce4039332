import type { Attendance } from '@harupum/domain/attendance';
import type { Geofence } from '@harupum/domain/geofence';

export type PositionStatus = 'inside' | 'outside' | 'unavailable' | 'noSitePoint';

/** Distinguishes the three reasons for which `insideFence` can be false. */
export function getPositionStatus(
  { insideFence, inLat }: Pick<Attendance, 'insideFence' | 'inLat'>,
  { siteLat }: Pick<Geofence, 'siteLat'>,
): PositionStatus {
  if (insideFence) return 'inside';
  if (inLat === null) return 'unavailable';
  return siteLat === null ? 'noSitePoint' : 'outside';
}
