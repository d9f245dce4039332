import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/components/AppProviders';
import { useClockOutReminder } from '@/hooks/useClockOutReminder';
import { saveAccount, saveLanguage } from '@/store/account/accountThunks';
import { selectOpenAttendance } from '@/store/attendance/attendanceSelectors';
import { cancelAttendance, clockIn, clockOut } from '@/store/attendance/attendanceThunks';
import { createTestPhone } from '@/test/createTestPhone';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';

async function dispatchAndSync(phone, thunk) {
  await act(async () => {
    await phone.dispatch(thunk);
    await phone.runSync();
  });
}

/** Clocks in at 2026-03-09 07:00 in Seoul. */
async function createClockedInPhone(permission = 'granted') {
  const project = buildProject();
  const phone = await createTestPhone({ backend: await startFakeApi({ projects: [project] }) });
  const { store, deviceServices, timeSource } = phone;
  deviceServices.notifications.permission = permission;
  await renderHook(useClockOutReminder, {
    wrapper: (props) => (
      <AppProviders
        {...props}
        store={store}
        deviceServices={deviceServices}
        timeSource={timeSource}
      />
    ),
  });
  await dispatchAndSync(phone, clockIn(project.id));
  return phone;
}

function listReminders(phone) {
  return [...phone.deviceServices.notifications.remindersById.values()];
}

function saveReminderSetting(clockOutReminder) {
  return saveAccount({ notificationSettings: { clockOutReminder } });
}

test('schedules a reminder 11 hours after clock-in', async () => {
  const phone = await createClockedInPhone();

  expect(listReminders(phone)).toMatchObject([{ triggerAt: '2026-03-09T09:00:00.000Z', url: '/' }]);
});

test('requests the permission at the first clock-in', async () => {
  const phone = await createClockedInPhone('undetermined');

  await waitFor(() => expect(phone.deviceServices.notifications.promptCount).toBe(1));
});

test.each([
  ['clocking out', clockOut],
  ['cancelling the attendance', cancelAttendance],
])('%s cancels the reminder', async (_description, createThunk) => {
  const phone = await createClockedInPhone();

  await dispatchAndSync(phone, createThunk(selectOpenAttendance(phone.getState())));

  expect(listReminders(phone)).toEqual([]);
});

test('a clock-out on another phone cancels the reminder at the next sync', async () => {
  const phone = await createClockedInPhone();
  const otherPhone = await createTestPhone({ backend: phone.backend });
  await dispatchAndSync(otherPhone, clockOut(selectOpenAttendance(otherPhone.getState())));

  await act(() => phone.runSync());

  expect(listReminders(phone)).toEqual([]);
});

test('turning the setting off cancels the reminder', async () => {
  const phone = await createClockedInPhone();

  await dispatchAndSync(phone, saveReminderSetting(false));

  expect(listReminders(phone)).toEqual([]);
});

test('turning the setting on during a shift counts from the clock-in', async () => {
  const phone = await createClockedInPhone();
  await dispatchAndSync(phone, saveReminderSetting(false));
  phone.timeSource.set('2026-03-09T12:00:00+09:00');

  await dispatchAndSync(phone, saveReminderSetting(true));

  expect(listReminders(phone)).toMatchObject([{ triggerAt: '2026-03-09T09:00:00.000Z' }]);
});

test('a language change translates the scheduled reminder', async () => {
  const phone = await createClockedInPhone();

  await dispatchAndSync(phone, saveLanguage('ko'));

  expect(listReminders(phone)).toMatchObject([{ title: '퇴근하셨나요?' }]);
});
