import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const labels = { title: '출근 시간', confirm: '확인', cancel: '취소' };

function createPicker(callbacks) {
  return <AndroidDateTimePicker mode="time" value="07:00" labels={labels} {...callbacks} />;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('does not reopen the dialog when the parent renders again', async () => {
  await render(createPicker({ onConfirm: jest.fn() }));

  await screen.rerender(createPicker({ onConfirm: jest.fn() }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the selection to the latest onConfirm', async () => {
  const onConfirm = jest.fn();
  await render(createPicker({ onConfirm: jest.fn() }));
  await screen.rerender(createPicker({ onConfirm }));

  getDialogOptions().onValueChange({}, new Date('2020-01-01T17:30:00+09:00'));

  expect(onConfirm).toHaveBeenCalledWith('17:30');
});

test.each(['onDismiss', 'onError'])('calls onCancel after %s', async (callbackName) => {
  const onCancel = jest.fn();
  await render(createPicker({ onCancel }));

  getDialogOptions()[callbackName]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog on unmount', async () => {
  await render(createPicker());

  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
