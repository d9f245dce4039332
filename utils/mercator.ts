import type { Coordinates } from '@harupum/domain/geofence';

const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  x: number;
  y: number;
}

/** Returns the Web Mercator world point: (0, 0) is the north-west corner, (1, 1) the south-east. */
export function projectCoordinates({ latitude, longitude }: Coordinates): Point {
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    latitude: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    longitude: (x - 0.5) * 360,
  };
}

/** Returns the ground distance that one world unit spans at `latitude`. */
export function calculateWorldWidthM(latitude: number): number {
  return EQUATOR_LENGTH_M * Math.cos(latitude * RADIANS_PER_DEGREE);
}
