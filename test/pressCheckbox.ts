import { fireEvent, screen } from '@testing-library/react-native';

export async function pressCheckbox(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}
