import { calculateMetersPerPixel, type Camera } from '@/components/map/mapCamera';

const MAX_BAR_WIDTH = 100;

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits the bar. */
export function calculateScaleBar(camera: Camera): { distanceM: number; width: number } {
  const metersPerPixel = calculateMetersPerPixel(camera);
  const maxDistanceM = MAX_BAR_WIDTH * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxDistanceM) ?? 1;
  const distanceM = multiplier * magnitude;
  return { distanceM, width: distanceM / metersPerPixel };
}
