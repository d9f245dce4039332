import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isInsideFence, isPositionUsable, resolveInsideFence } from './geofence.ts';

const geofence = { siteLat: 37.5, siteLng: 127, geofenceM: 300 };
const position = { latitude: 37.5, longitude: 127, accuracyM: 20, isMocked: false };

test('isInsideFence returns true 289 m from the site point', () => {
  assert.equal(isInsideFence({ inLat: 37.5026, inLng: 127 }, geofence), true);
});

test('isInsideFence returns false 311 m from the site point', () => {
  assert.equal(isInsideFence({ inLat: 37.5028, inLng: 127 }, geofence), false);
});

test('isInsideFence returns false without a site point', () => {
  assert.equal(
    isInsideFence({ inLat: 37.5, inLng: 127 }, { ...geofence, siteLat: null, siteLng: null }),
    false,
  );
});

test('resolveInsideFence keeps the stored result after the site point moves', () => {
  const stored = { inLat: 35, inLng: 129, insideFence: true };

  assert.equal(resolveInsideFence(stored, stored, geofence), true);
});

test('isPositionUsable accepts an accuracy equal to geofenceM', () => {
  assert.equal(isPositionUsable({ ...position, accuracyM: 300 }, 300), true);
});

test('isPositionUsable rejects an accuracy over geofenceM', () => {
  assert.equal(isPositionUsable({ ...position, accuracyM: 301 }, 300), false);
});

test('isPositionUsable rejects a mocked position', () => {
  assert.equal(isPositionUsable({ ...position, isMocked: true }, 300), false);
});
