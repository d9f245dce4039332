import type { Attendance } from './attendance.ts';
import type { Project } from './project.ts';

const EARTH_RADIUS_M = 6_371_000;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Position extends Coordinates {
  accuracyM: number | null;
  isMocked: boolean;
}

export type Geofence = Pick<Project, 'siteLat' | 'siteLng' | 'geofenceM'>;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance in metres, by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(convertToRadians(from.latitude)) *
      Math.cos(convertToRadians(to.latitude)) *
      Math.sin(convertToRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Returns false when the attendance has no position or the project has no site point. */
export function isInsideFence(
  { inLat, inLng }: Pick<Attendance, 'inLat' | 'inLng'>,
  { siteLat, siteLng, geofenceM }: Geofence,
): boolean {
  if (inLat === null || inLng === null || siteLat === null || siteLng === null) return false;
  const distanceM = calculateDistanceM(
    { latitude: inLat, longitude: inLng },
    { latitude: siteLat, longitude: siteLng },
  );
  return distanceM <= geofenceM;
}

/** The first position is evaluated once, so that moving the site point changes no attendance. */
export function resolveInsideFence(
  stored: Pick<Attendance, 'inLat' | 'insideFence'> | undefined,
  merged: Pick<Attendance, 'inLat' | 'inLng'>,
  geofence: Geofence,
): boolean {
  return stored && stored.inLat !== null ? stored.insideFence : isInsideFence(merged, geofence);
}

/** A position is evidence only when it is not mocked and is accurate to within `geofenceM`. */
export function isPositionUsable(position: Position, geofenceM: number): boolean {
  return !position.isMocked && position.accuracyM !== null && position.accuracyM <= geofenceM;
}
