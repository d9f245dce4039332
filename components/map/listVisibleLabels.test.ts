import { uniq } from 'es-toolkit';

import { DOKDO } from '@/components/map/landmarks';
import { listVisibleLabels } from '@/components/map/listVisibleLabels';
import { loadMapData } from '@/components/map/loadMapData';
import { createCamera, MAX_ZOOM, MIN_ZOOM } from '@/components/map/mapCamera';

function listNames(coordinates, zoom) {
  const viewport = { ...createCamera(coordinates), zoom, width: 360, height: 400 };
  return uniq(listVisibleLabels(loadMapData(), viewport, 'ko').map(({ name }) => name));
}

test.each([
  ['강남구', { latitude: 37.497, longitude: 127.063 }],
  ['노원구', { latitude: 37.654, longitude: 127.075 }],
  ['성남시 분당구', { latitude: 37.382, longitude: 127.119 }],
])('labels %s', (expectedName, coordinates) => {
  expect(listNames(coordinates, 12)).toContain(expectedName);
});

test('labels a large district in a close view far from its centre', () => {
  expect(listNames({ latitude: 37.697, longitude: 127.889 }, 13)).toEqual(['홍천군']);
});

test('omits a label that would overlap one of higher priority', () => {
  const names = listNames(null, MIN_ZOOM);

  expect(names).toContain('서울');
  expect(names).not.toContain('인천');
});

test.each([MIN_ZOOM, 10, MAX_ZOOM])('labels 독도 at zoom %d', (zoom) => {
  expect(listNames(DOKDO, zoom)).toContain('독도');
});
