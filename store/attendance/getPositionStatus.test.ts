import { getPositionStatus } from '@/store/attendance/getPositionStatus';

test.each([
  { insideFence: true, inLat: 37.5, siteLat: 37.5, expected: 'inside' },
  { insideFence: false, inLat: 35.1, siteLat: 37.5, expected: 'outside' },
  { insideFence: false, inLat: null, siteLat: 37.5, expected: 'unavailable' },
  { insideFence: false, inLat: 37.5, siteLat: null, expected: 'noSitePoint' },
])(
  'returns $expected for inLat $inLat and siteLat $siteLat',
  ({ insideFence, inLat, siteLat, expected }) => {
    expect(getPositionStatus({ insideFence, inLat }, { siteLat })).toBe(expected);
  },
);
