import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const labels = { title: 'Date', confirm: 'OK', cancel: 'Cancel' };
  await render(
    <IosDateTimePicker
      mode="date"
      value="2026-03-09"
      language="en"
      labels={labels}
      {...callbacks}
    />,
  );
  return callbacks;
}

async function selectDate(date) {
  const [{ onValueChange }] = jest.mocked(DateTimePicker).mock.lastCall;
  await act(() => onValueChange({}, new Date(`${date}T12:00:00+09:00`)));
}

test('confirms the initial value when nothing was selected', async () => {
  const { onConfirm } = await renderPicker();

  await fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onConfirm).toHaveBeenCalledWith('2026-03-09');
});

test('confirms only the last selection', async () => {
  const { onConfirm } = await renderPicker();
  await selectDate('2026-03-02');
  await selectDate('2026-03-01');

  await fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onConfirm.mock.calls).toEqual([['2026-03-01']]);
});

test('discards the selection on Cancel', async () => {
  const { onConfirm, onCancel } = await renderPicker();
  await selectDate('2026-03-01');

  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
