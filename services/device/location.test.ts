import * as ExpoLocation from 'expo-location';

import { nativeLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const Location = jest.mocked(ExpoLocation);
const coords = { latitude: 37.5, longitude: 127, accuracy: 12 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });
});

afterEach(() => jest.useRealTimers());

test('requestPermission returns the answer to the prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await nativeLocation.requestPermission()).toBe('denied');
});

test('getPosition returns the coordinates and their accuracy', async () => {
  expect(await nativeLocation.getPosition()).toEqual({
    latitude: 37.5,
    longitude: 127,
    accuracyM: 12,
    isMocked: false,
  });
});

test('getPosition requests high accuracy without a settings dialog', async () => {
  await nativeLocation.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('getPosition reports a mocked position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords, mocked: true });

  expect(await nativeLocation.getPosition()).toMatchObject({ isMocked: true });
});

test('getPosition uses a cached position bounded in age and accuracy', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { ...coords, latitude: 35 } });

  const position = await nativeLocation.getPosition();

  expect(position).toMatchObject({ latitude: 35 });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({
    maxAge: 10_000,
    requiredAccuracy: 50,
  });
});

test('getPosition returns null without permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await nativeLocation.getPosition()).toBeNull();
});

test('getPosition returns null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await nativeLocation.getPosition()).toBeNull();
});

test('getPosition returns null after 8 seconds when the request never settles', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = nativeLocation.getPosition();
  await jest.advanceTimersByTimeAsync(8000);

  expect(await position).toBeNull();
});
