import { calculateDistanceM } from '@harupum/domain/geofence';

import { calculateScaleBar } from '@/components/map/calculateScaleBar';
import {
  convertToWorldPoint,
  createCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  panViewport,
  zoomViewport,
} from '@/components/map/mapCamera';
import { unprojectPoint } from '@/utils/mercator';

const VIEWPORT = { ...createCamera({ latitude: 37.5, longitude: 127 }), width: 360, height: 400 };
const CENTER_PIXEL = { x: 180, y: 200 };

function getCoordinatesAt(viewport, pixel) {
  return unprojectPoint(convertToWorldPoint(viewport, pixel));
}

test('createCamera returns the whole country for a point outside the map', () => {
  expect(createCamera({ latitude: 25.2, longitude: 55.3 })).toEqual(createCamera(null));
});

test('panViewport stops at the edge of the map', () => {
  const viewport = panViewport(VIEWPORT, { x: 1_000_000, y: 0 });

  expect(unprojectPoint(viewport.center).longitude).toBeCloseTo(124.5);
});

test('zoomViewport keeps the coordinates under the focal pixel', () => {
  const focalPixel = { x: 40, y: 330 };

  const viewport = zoomViewport(VIEWPORT, 0.3, focalPixel);

  expect(
    calculateDistanceM(
      getCoordinatesAt(viewport, focalPixel),
      getCoordinatesAt(VIEWPORT, focalPixel),
    ),
  ).toBeCloseTo(0);
});

test.each([
  [1000, MAX_ZOOM],
  [0, MIN_ZOOM],
])('zoomViewport by a factor of %d stops at zoom %d', (factor, expectedZoom) => {
  expect(zoomViewport(VIEWPORT, factor, CENTER_PIXEL).zoom).toBe(expectedZoom);
});

test.each([MIN_ZOOM, 9, 12.3, MAX_ZOOM])(
  'the scale bar spans its stated distance at zoom %d',
  (zoom) => {
    const viewport = { ...VIEWPORT, zoom };

    const { distanceM, width } = calculateScaleBar(viewport);

    const start = getCoordinatesAt(viewport, CENTER_PIXEL);
    const end = getCoordinatesAt(viewport, { ...CENTER_PIXEL, x: CENTER_PIXEL.x + width });
    expect(calculateDistanceM(start, end) / distanceM).toBeCloseTo(1);
  },
);
