import { projectCoordinates, unprojectPoint } from '@/utils/mercator';

const SEOUL_CITY_HALL = { latitude: 37.5665, longitude: 126.978 };

test('projectCoordinates puts Seoul City Hall in tile 10/873/396', () => {
  const { x, y } = projectCoordinates(SEOUL_CITY_HALL);

  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([873, 396]);
});

test('unprojectPoint inverts projectCoordinates', () => {
  expect(unprojectPoint(projectCoordinates(SEOUL_CITY_HALL))).toEqual({
    latitude: expect.closeTo(37.5665, 9),
    longitude: expect.closeTo(126.978, 9),
  });
});
