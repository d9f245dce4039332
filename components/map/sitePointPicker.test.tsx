import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { enterText, pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const CENTER_PIXEL = { x: 180, y: 200 };

async function openPicker(latitude = '37.5', longitude = '127') {
  const phone = await renderApp({ path: '/project/new' });
  await enterText('Latitude', latitude);
  await enterText('Longitude', longitude);
  await pressChip('500 m');
  await pressButton('Pick on the map');
  await fireEvent(await screen.findByLabelText('Map of South Korea'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 400 } },
  });
  return phone;
}

async function performGesture(testId, event) {
  await act(() => {
    const gesture = createGestureController(testId);
    gesture.begin();
    gesture.activate(event);
    gesture.update(event);
    gesture.end();
  });
}

async function pressUseMyLocation() {
  const picker = within(screen.getByLabelText('Pick the site'));
  await fireEvent.press(picker.getByRole('button', { name: 'Use my location' }));
}

async function closePicker(buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByText('Pick the site')).toBeNull());
  return ['Latitude', 'Longitude'].map((label) => Number(screen.getByLabelText(label).props.value));
}

test('a tap north-east of the centre sets a point north-east of it', async () => {
  await openPicker();

  await performGesture('map-tap', { x: 280, y: 100 });

  expect(await closePicker('Use this point')).toEqual([
    expect.closeTo(37.5078, 4),
    expect.closeTo(127.0099, 4),
  ]);
});

test('a pan to the right moves the centre west', async () => {
  await openPicker();

  await performGesture('map-pan', { translationX: 100, translationY: 0 });

  await performGesture('map-tap', CENTER_PIXEL);
  expect(await closePicker('Use this point')).toEqual([37.5, expect.closeTo(126.9901, 4)]);
});

test('a pinch changes the scale', async () => {
  await openPicker();

  await performGesture('map-pinch', { scale: 0.25, focalX: 180, focalY: 200 });

  expect(await screen.findByText('2 km')).toBeOnTheScreen();
});

test('a zoom button changes the scale', async () => {
  await openPicker();

  await pressButton('Zoom out');

  expect(await screen.findByText('1 km')).toBeOnTheScreen();
});

test('draws the geofence to scale', async () => {
  const metersPerPixel = 8.71;

  await openPicker();

  expect(screen.getByTestId('geofence-circle').props.r).toBeCloseTo(500 / metersPerPixel, 1);
});

test('closing discards a tapped point', async () => {
  await openPicker();

  await performGesture('map-tap', { x: 10, y: 10 });

  expect(await closePicker('Close')).toEqual([37.5, 127]);
});

test("Use my location sets the device's position", async () => {
  await openPicker('', '');

  await pressUseMyLocation();

  await screen.findByTestId('geofence-circle');
  expect(await closePicker('Use this point')).toEqual([37.5665, 126.978]);
});

test('explains a denied location permission', async () => {
  const phone = await openPicker();
  phone.deviceServices.location.permission = 'denied';

  await pressUseMyLocation();

  expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
});

test('keeps typed coordinates that no tile covers', async () => {
  await openPicker('25.2', '55.3');

  await screen.findByText(/outside the map/);

  expect(await closePicker('Use this point')).toEqual([25.2, 55.3]);
});
