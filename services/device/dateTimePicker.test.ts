import { createNativePickerOptions, formatSelection } from './dateTimePicker';

test.each([
  { mode: 'date', value: '2026-02-01' },
  { mode: 'date', value: '1988-07-01' },
  { mode: 'time', value: '00:00' },
  { mode: 'time', value: '23:59' },
])('the native picker shows $value in its own time zone', (props) => {
  const { value, timeZoneName } = createNativePickerOptions(props);

  expect(value.toLocaleString('sv-SE', { timeZone: timeZoneName })).toContain(props.value);
});

test('createNativePickerOptions ignores maximumDate in time mode', () => {
  const props = { mode: 'time', value: '07:00', maximumDate: '2019-01-01' };

  expect(createNativePickerOptions(props).maximumDate).toBeUndefined();
});

test.each([
  ['date', '2026-02-01'],
  ['time', '06:50'],
])('formatSelection returns the Asia/Seoul %s', (mode, expected) => {
  expect(formatSelection(new Date('2026-01-31T21:50:00Z'), { mode })).toBe(expected);
});

test('formatSelection limits a date to maximumDate', () => {
  const props = { mode: 'date', maximumDate: '2026-03-09' };

  expect(formatSelection(new Date('2026-04-01T03:00:00Z'), props)).toBe('2026-03-09');
});
