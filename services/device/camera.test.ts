import { nativeCameraPermission } from './camera';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: async () => ({ status: 'granted' }),
  },
}));

test('getPermission returns the status without prompting', async () => {
  expect(await nativeCameraPermission.getPermission()).toBe('undetermined');
});

test('requestPermission returns the answer to the prompt', async () => {
  expect(await nativeCameraPermission.requestPermission()).toBe('granted');
});
