import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef, useImperativeHandle } from 'react';

import { NativeCameraView } from './NativeCameraView';

jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));

jest.mocked(CameraView).mockImplementation(function MockCameraView({ ref }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'photo.jpg' }) }));
  return null;
});

async function renderCamera(callbacks) {
  const ref = createRef();
  await render(<NativeCameraView ref={ref} {...callbacks} />);
  return ref.current;
}

test('takePhoto returns the URI of the picture', async () => {
  const camera = await renderCamera();

  expect(await camera.takePhoto()).toBe('photo.jpg');
});

test('takePhoto rejects after unmount', async () => {
  const camera = await renderCamera();

  await screen.unmount();

  await expect(camera.takePhoto()).rejects.toThrow('takePhoto requires a mounted camera');
});

test.each([
  ['onReady', 'onCameraReady'],
  ['onError', 'onMountError'],
])('calls %s after %s', async (propName, eventName) => {
  const callback = jest.fn();
  await renderCamera({ [propName]: callback });

  jest.mocked(CameraView).mock.lastCall[0][eventName]();

  expect(callback).toHaveBeenCalledTimes(1);
});
