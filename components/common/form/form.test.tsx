import { moneyTextSchema } from '@harupum/domain/input';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot, Link, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { FormikProvider } from 'formik';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { toast } from 'sonner-native';
import { z } from 'zod';

import { AppProviders } from '@/components/AppProviders';
import { ChipsField } from '@/components/common/form/ChipsField';
import { DateField } from '@/components/common/form/DateField';
import { DiscardChangesGuard } from '@/components/common/form/DiscardChangesGuard';
import { FormSheet } from '@/components/common/form/FormSheet';
import { MoneyField } from '@/components/common/form/MoneyField';
import { PickerField } from '@/components/common/form/PickerField';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { SwitchField } from '@/components/common/form/SwitchField';
import { TimeField } from '@/components/common/form/TimeField';
import { Screen } from '@/components/common/Screen';
import { Toaster } from '@/components/common/Toaster';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ConnectionError } from '@/services/apiErrors';
import { createTestPhone } from '@/test/createTestPhone';
import { pressButton } from '@/test/pressButton';

const OPTIONS = [
  { value: 'meals', label: 'Meals' },
  { value: 'tools', label: 'Tools' },
];

/** Opens a form with one field named `value` on top of a start screen. Returns `onSubmit`. */
async function openForm({
  field = <MoneyField name="value" label="Wage" />,
  initialValue = '',
  valueSchema = z.unknown(),
  onSubmit = jest.fn(),
  confirmation = undefined,
  isSheet = false,
} = {}) {
  function FormScreen() {
    const form = useSchemaForm({
      schema: z.object({ value: valueSchema }),
      initialValues: { value: initialValue },
      onSubmit: ({ value }) => onSubmit(value),
    });
    if (isSheet) {
      return (
        <FormSheet form={form} title="Form" submitLabel="Save" onClose={router.back}>
          {field}
        </FormSheet>
      );
    }
    return (
      <FormikProvider value={form}>
        <Screen title="Form" footer={<SubmitButton label="Save" confirmation={confirmation} />}>
          {field}
          <DiscardChangesGuard />
        </Screen>
      </FormikProvider>
    );
  }
  const routeContext = getMockContext({
    _layout: () => (
      <>
        <Stack />
        <Toaster />
      </>
    ),
    index: () => <Link href="/form">Open form</Link>,
    form: FormScreen,
  });

  const { store, deviceServices, timeSource } = await createTestPhone({ login: null });
  await render(
    <AppProviders store={store} deviceServices={deviceServices} timeSource={timeSource}>
      <ExpoRoot context={routeContext} location="/" />
    </AppProviders>,
  );
  await fireEvent.press(await screen.findByText('Open form'));
  await screen.findByText('Form');
  return onSubmit;
}

function enterWage(text) {
  return fireEvent.changeText(screen.getByLabelText('Wage'), text);
}

describe('fields', () => {
  test('MoneyField groups digits while the user types', async () => {
    await openForm();

    await userEvent.type(screen.getByLabelText('Wage'), '180000');

    expect(screen.getByLabelText('Wage')).toHaveDisplayValue('180,000');
  });

  test('DateField opens at the current date when empty', async () => {
    await openForm({ field: <DateField name="value" label="Date" /> });

    await pressButton('Date, Select');
    await pressButton('OK');

    expect(screen.getByText('Mon, Mar 9, 2026')).toBeOnTheScreen();
  });

  test('an optional TimeField can be cleared', async () => {
    const field = <TimeField name="value" label="Time" optional />;
    const onSubmit = await openForm({ field, initialValue: '07:30' });

    await pressButton('Clear Time');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith('');
  });

  test.each([
    ['radio', 'meals', 'tools'],
    ['checkbox', ['meals'], ['meals', 'tools']],
    ['checkbox', ['meals', 'tools'], ['meals']],
  ])('a %s of ChipsField changes %j to %j', async (role, initialValue, expected) => {
    const field = <ChipsField name="value" label="Category" options={OPTIONS} />;
    const onSubmit = await openForm({ field, initialValue });

    await fireEvent.press(screen.getByRole(role, { name: 'Tools' }));
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith(expected);
  });

  test('PickerField displays the label of its value', async () => {
    const field = <PickerField name="value" label="Category" options={OPTIONS} />;

    await openForm({ field, initialValue: 'tools' });

    expect(screen.getByRole('button', { name: 'Category, Tools' })).toHaveTextContent(/Tools/);
  });

  test('SwitchField toggles when its label is pressed', async () => {
    await openForm({ field: <SwitchField name="value" label="Recruiting" />, initialValue: false });

    await fireEvent.press(screen.getByText('Recruiting'));

    expect(screen.getByRole('switch', { name: 'Recruiting' })).toBeChecked();
  });
});

test('a sheet scrolls to the focused input when the keyboard has opened', async () => {
  await openForm({ isSheet: true });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300),
  });

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 252 });
});

test('a toast is announced to VoiceOver', async () => {
  await openForm();

  await act(() => void toast.error('Saving failed'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saving failed');
});

describe('submitting', () => {
  test('passes the parsed value to onSubmit', async () => {
    const onSubmit = await openForm({ valueSchema: moneyTextSchema });

    await enterWage('₩180,000');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith(180_000);
  });

  test('displays the error of an invalid field instead of submitting', async () => {
    const onSubmit = await openForm({ valueSchema: moneyTextSchema });

    await enterWage('18만');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /full amount in digits/ })).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test.each([false, true])('displays a rejection in one toast (isSheet: %s)', async (isSheet) => {
    await openForm({ isSheet, onSubmit: () => Promise.reject(new ConnectionError()) });

    await pressButton('Save');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('submits once after the confirmation is accepted', async () => {
    const confirmation = { title: 'Submit?', message: 'This is final.', confirmLabel: 'Yes' };
    const onSubmit = await openForm({ confirmation });

    await pressButton('Save');
    await pressButton('Yes');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});

describe('leaving', () => {
  test('leaves an unedited form without asking', async () => {
    await openForm();

    await pressButton('Back');

    expect(screen.queryByText('Form')).toBeNull();
  });

  test('keeps the edits when the user cancels', async () => {
    await openForm();
    await enterWage('500');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Wage')).toHaveDisplayValue('500');
  });

  test('leaves an edited form when the user confirms', async () => {
    await openForm();
    await enterWage('500');

    await pressButton('Back');
    await pressButton('Leave');

    expect(screen.queryByText('Form')).toBeNull();
  });

  test('leaves without asking when onSubmit navigates', async () => {
    await openForm({ onSubmit: () => router.back() });
    await enterWage('500');

    await pressButton('Save');

    expect(screen.queryByText('Form')).toBeNull();
  });

  test('asks after a rejected submit', async () => {
    await openForm({ onSubmit: () => Promise.reject(new ConnectionError()) });
    await enterWage('500');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('asks before an edited FormSheet closes', async () => {
    await openForm({ isSheet: true });
    await enterWage('500');

    await pressButton('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test("asks within the FormSheet's own native modal", async () => {
    await openForm({ isSheet: true });
    await enterWage('500');

    await pressButton('Close');

    expect(screen.container.queryAll(({ type }) => type === 'Modal')).toHaveLength(1);
  });
});
