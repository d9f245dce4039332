import type { Coordinates } from '@harupum/domain/geofence';
import { clamp, inRange } from 'es-toolkit';

import {
  calculateWorldWidthM,
  projectCoordinates,
  unprojectPoint,
  type Point,
} from '@/utils/mercator';

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 15;
/** The closest zoom at which the largest geofence fits a small phone with its surroundings. */
const SITE_ZOOM = 13.8;
/** The width of the world at zoom 0, in pixels. */
const BASE_WORLD_SIZE = 256;

// The extent of the tiles: 백령도 to 독도, and 고성 to 마라도.
const NORTH_WEST = projectCoordinates({ latitude: 38.7, longitude: 124.5 });
const SOUTH_EAST = projectCoordinates({ latitude: 33, longitude: 132 });

/** `center` is a world point. Each step of `zoom` doubles the scale. */
export interface Camera {
  center: Point;
  zoom: number;
}

/** A camera with the size of the view that displays it, in pixels. */
export interface Viewport extends Camera {
  width: number;
  height: number;
}

const COUNTRY_CAMERA: Camera = {
  center: projectCoordinates({ latitude: 35.95, longitude: 128.5 }),
  zoom: MIN_ZOOM,
};

export function isOnMap(coordinates: Coordinates): boolean {
  const { x, y } = projectCoordinates(coordinates);
  return inRange(x, NORTH_WEST.x, SOUTH_EAST.x) && inRange(y, NORTH_WEST.y, SOUTH_EAST.y);
}

/** Returns a close view of `sitePoint`, or the whole country when it is null or off the map. */
export function createCamera(sitePoint: Coordinates | null): Camera {
  if (sitePoint === null || !isOnMap(sitePoint)) return COUNTRY_CAMERA;
  return { center: projectCoordinates(sitePoint), zoom: SITE_ZOOM };
}

/** Returns the number of pixels in one world unit. */
export function getWorldSize(zoom: number): number {
  return BASE_WORLD_SIZE * 2 ** zoom;
}

export function convertToPixel(
  { center, zoom, width, height }: Viewport,
  worldPoint: Point,
): Point {
  return {
    x: (worldPoint.x - center.x) * getWorldSize(zoom) + width / 2,
    y: (worldPoint.y - center.y) * getWorldSize(zoom) + height / 2,
  };
}

export function convertToWorldPoint(
  { center, zoom, width, height }: Viewport,
  pixel: Point,
): Point {
  return {
    x: center.x + (pixel.x - width / 2) / getWorldSize(zoom),
    y: center.y + (pixel.y - height / 2) / getWorldSize(zoom),
  };
}

export function isPixelVisible({ width, height }: Viewport, { x, y }: Point): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

export function calculateMetersPerPixel({ center, zoom }: Camera): number {
  return calculateWorldWidthM(unprojectPoint(center).latitude) / getWorldSize(zoom);
}

/** Moves the content by `offset` pixels. The centre stays on the map. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const { center, zoom } = viewport;
  return {
    ...viewport,
    center: {
      x: clamp(center.x - offset.x / getWorldSize(zoom), NORTH_WEST.x, SOUTH_EAST.x),
      y: clamp(center.y - offset.y / getWorldSize(zoom), NORTH_WEST.y, SOUTH_EAST.y),
    },
  };
}

/** Multiplies the scale by `factor`. The content under `focalPixel` does not move. */
export function zoomViewport(viewport: Viewport, factor: number, focalPixel: Point): Viewport {
  const zoom = clamp(viewport.zoom + Math.log2(factor), MIN_ZOOM, MAX_ZOOM);
  const zoomedViewport = { ...viewport, zoom };
  const movedPixel = convertToPixel(zoomedViewport, convertToWorldPoint(viewport, focalPixel));
  return panViewport(zoomedViewport, {
    x: focalPixel.x - movedPixel.x,
    y: focalPixel.y - movedPixel.y,
  });
}
