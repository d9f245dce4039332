import { fireEvent, screen, within } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';

import { pressButton } from './pressButton';

export async function pressChip(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressCheckbox(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a date, time or picker control, whose name is `label` followed by its value. */
export async function pressSelectBox(label: string): Promise<void> {
  await pressButton(new RegExp(`^${escapeRegExp(label)}, `));
}

/** Sets a `DateField` (YYYY-MM-DD) or a `TimeField` (HH:mm) through `FakeDateTimePicker`. */
export async function pickDateTime(label: string, value: string): Promise<void> {
  await pressSelectBox(label);
  const picker = within(await screen.findByTestId('date-time-picker'));
  await fireEvent.changeText(picker.getByLabelText(label), value);
  await fireEvent.press(picker.getByRole('button', { name: 'OK' }));
}
