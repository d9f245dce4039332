import { createTimestamp, MS_PER_HOUR } from '@harupum/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { clockIn } from '@/store/attendance/attendanceThunks';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveWorkUnits } from '@/store/journal/journalThunks';
import { createTestPhone } from '@/test/createTestPhone';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { pressSelectBox } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const MONDAY = '2026-03-09';
const BUSAN_POSITION = { latitude: 35.1796, longitude: 129.0756, accuracyM: 10, isMocked: false };
const project = buildProject({ siteLat: 37.5665, siteLng: 126.978 });

async function createPhone(projectFields = {}) {
  return createTestPhone({
    backend: await startFakeApi({ projects: [{ ...project, ...projectFields }] }),
  });
}

/** `location` overrides fields of the fake location service, whose position is on the site. */
async function renderAndClockIn({ location = {}, projectFields = {} } = {}) {
  const phone = await renderApp({ phone: await createPhone(projectFields) });
  Object.assign(phone.deviceServices.location, location);
  await pressButton('Clock In');
  await screen.findByText('Clock Out', { includeHiddenElements: true });
  return phone;
}

function getMondayRecords(phone) {
  return selectDayRecords(phone.getState(), project.id, MONDAY);
}

describe('clock button', () => {
  test('confirms a clock-in with a toast and a haptic', async () => {
    notificationAsync.mockClear();

    await renderAndClockIn();

    expect(await screen.findByText('Clocked in at 07:00')).toBeOnTheScreen();
    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('leaves one open attendance and no entry after two taps 300 ms apart', async () => {
    const phone = await renderAndClockIn();
    phone.timeSource.advance(300);

    await pressButton('Clock Out');
    await phone.runSync();

    expect(getMondayRecords(phone)).toMatchObject({
      attendances: [{ clockOutAt: null }],
      entry: undefined,
    });
  });

  test('accepts a second tap after 2 seconds', async () => {
    const phone = await renderAndClockIn();
    phone.timeSource.advance(2000);

    await pressButton('Clock Out');

    expect(await screen.findByText('Good work today')).toBeOnTheScreen();
  });

  test('displays an error and no success toast when the tap cannot be stored', async () => {
    const phone = await renderApp({ phone: await createPhone() });
    phone.deviceServices.keyValueStore.failWrites();

    await pressButton('Clock In');

    expect(await screen.findByText(/Your phone couldn't save this/)).toBeOnTheScreen();
    expect(screen.queryByText(/Clocked in/)).toBeNull();
  });

  test('cancels an open attendance without creating an entry', async () => {
    const phone = await renderAndClockIn();

    await pressButton('Cancel clock-in');
    await pressButton('Delete clock-in');

    await screen.findByRole('button', { name: 'Clock In' });
    expect(getMondayRecords(phone)).toMatchObject({ attendances: [], entry: undefined });
  });
});

describe('position', () => {
  test.each([
    ['On site', {}],
    ['Outside the site', { position: BUSAN_POSITION }],
    ['Position unavailable', { position: null }],
  ])(
    'displays "%s" without a review warning on an unlinked project',
    async (expectedLabel, location) => {
      await renderAndClockIn({ location });

      expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
      expect(screen.queryByText(/company may review/)).toBeNull();
    },
  );

  test('warns about a company review outside the site of a linked project', async () => {
    const projectFields = { type: 'team', companyId: crypto.randomUUID(), companyVerified: true };

    await renderAndClockIn({ location: { position: BUSAN_POSITION }, projectFields });

    expect(await screen.findByText(/company may review/)).toBeOnTheScreen();
  });

  test('saves the clock-in at once when the position request never settles', async () => {
    const phone = await renderApp({ phone: await createPhone() });
    phone.deviceServices.location.pauseRequests();

    await pressButton('Clock In');
    await screen.findByText('Clocked in at 07:00');
    await phone.restart();

    expect(getMondayRecords(phone).attendances).toMatchObject([
      { inLat: null, insideFence: false },
    ]);
  });
});

describe('location permission', () => {
  const location = { permission: 'undetermined' };

  test('stores the tap and explains the use before the system prompt', async () => {
    const phone = await renderAndClockIn({ location });

    expect(await screen.findByText(/checks your location once/)).toBeOnTheScreen();
    expect(getMondayRecords(phone).attendances).toHaveLength(1);
    expect(phone.deviceServices.location.promptCount).toBe(0);
  });

  test('records the position once the permission is granted', async () => {
    await renderAndClockIn({ location });

    await pressButton('Continue');

    expect(await screen.findByText('On site')).toBeOnTheScreen();
  });

  test('asks for notifications only after the explanation is answered', async () => {
    const phone = await renderApp({ phone: await createPhone() });
    const { notifications } = phone.deviceServices;
    notifications.permission = 'undetermined';
    Object.assign(phone.deviceServices.location, location);

    await pressButton('Clock In');
    await screen.findByText(/checks your location once/);
    expect(notifications.promptCount).toBe(0);

    await pressButton('Continue');
    await waitFor(() => expect(notifications.promptCount).toBe(1));
  });

  test('stays clocked in when the user declines', async () => {
    await renderAndClockIn({ location });

    await pressButton('Not now');

    expect(await screen.findByText('Position unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clock Out' })).toBeOnTheScreen();
  });

  test('records the position when the permission is granted just after the clock-in', async () => {
    await renderAndClockIn({ location });
    await pressButton('Not now');

    await pressButton('Allow location');

    expect(await screen.findByText('On site')).toBeOnTheScreen();
  });

  test('does not explain again after the user declined', async () => {
    const phone = await renderAndClockIn({ location });
    await pressButton('Not now');
    await pressButton('Cancel clock-in');
    await pressButton('Delete clock-in');
    phone.timeSource.advance(MS_PER_HOUR);

    await pressButton('Clock In');

    await screen.findByText('Position unavailable');
    expect(screen.queryByText(/checks your location once/)).toBeNull();
  });

  test('opens the system settings to grant a denied permission', async () => {
    const phone = await createPhone();
    const openSystemSettings = jest.spyOn(phone.deviceServices, 'openSystemSettings');
    phone.deviceServices.location.permission = 'denied';
    await phone.dispatch(clockIn(project.id));
    await renderApp({ phone });

    await pressButton('Allow location');

    await waitFor(() => expect(openSystemSettings).toHaveBeenCalledTimes(1));
  });
});

describe('clock-out summary', () => {
  async function renderSummary() {
    const phone = await renderAndClockIn();
    phone.timeSource.advance(10 * MS_PER_HOUR);
    await pressButton('Clock Out');
    await screen.findByText('Good work today');
    return phone;
  }

  function getPaySummary() {
    return screen.getByText('Pay for Mon, Mar 9').parent;
  }

  test('displays the hours, the suggested units and the pay', async () => {
    await renderSummary();

    expect(screen.getByText('10h')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '1.0' })).toBeChecked();
    expect(getPaySummary()).toHaveTextContent(/₩180,000/);
  });

  test('ignores the second tap of a double tap that lands on a chip', async () => {
    const phone = await renderSummary();
    phone.timeSource.advance(300);

    await fireEvent.press(screen.getByRole('radio', { name: '2.5' }));
    await phone.runSync();

    expect(getMondayRecords(phone).entry.workUnits).toBe(1);
  });

  test('saves the units of a pressed chip', async () => {
    const phone = await renderSummary();
    phone.timeSource.advance(1000);

    await fireEvent.press(screen.getByRole('radio', { name: '1.5' }));

    await waitFor(() => expect(getPaySummary()).toHaveTextContent(/₩270,000/));
    expect(getMondayRecords(phone).entry).toMatchObject({
      workUnits: 1.5,
      workUnitsSource: 'manual',
    });
  });

  test('leaves the units suggested when the selected chip is pressed', async () => {
    const phone = await renderSummary();
    phone.timeSource.advance(1000);

    await fireEvent.press(screen.getByRole('radio', { name: '1.0' }));
    await phone.runSync();

    expect(getMondayRecords(phone).entry.workUnitsSource).toBe('suggested');
  });

  test('displays the suggestion when the units were set before the clock-out', async () => {
    const phone = await renderAndClockIn();
    await phone.dispatch(saveWorkUnits({ projectId: project.id, date: MONDAY }, 1));
    phone.timeSource.advance(12 * MS_PER_HOUR);

    await pressButton('Clock Out');

    expect(await screen.findByText('Your hours suggest 1.5.')).toBeOnTheScreen();
  });

  test('leaves the units suggested when it is closed without a change', async () => {
    const phone = await renderSummary();

    await pressButton('Done');

    await waitFor(() => expect(screen.queryByText('Good work today')).toBeNull());
    expect(getMondayRecords(phone).entry.workUnitsSource).toBe('suggested');
  });
});

describe('a forgotten clock-out', () => {
  async function renderOfflineOnTuesday() {
    const phone = await createPhone();
    await phone.dispatch(clockIn(project.id));
    await phone.runSync();
    phone.setOnline(false);
    phone.timeSource.set('2026-03-10T06:50:00+09:00');
    await phone.restart();
    await renderApp({ phone });
    await screen.findByText('No clock-out on Mon, Mar 9');
    return phone;
  }

  async function enterClockOutTime(time) {
    await pressButton('Review');
    await pressSelectBox('Clock-out time');
    await fireEvent.changeText(await screen.findByDisplayValue('16:00'), time);
    await pressButton('OK');
  }

  async function confirmTimes() {
    await pressButton('Confirm times');
    await waitFor(() => expect(screen.queryByText('Check your times')).toBeNull());
  }

  test('is closed at 16:00 with 1.0 units and flagged when the app opens offline', async () => {
    const phone = await renderOfflineOnTuesday();

    expect(getMondayRecords(phone)).toMatchObject({
      attendances: [{ clockOutAt: createTimestamp(MONDAY, '16:00'), autoClosed: true }],
      entry: { workUnits: 1 },
    });
    expect(screen.getByRole('button', { name: 'Clock In' })).toBeOnTheScreen();
  });

  test('loses its flag when the times are confirmed', async () => {
    const phone = await renderOfflineOnTuesday();
    await pressButton('Review');

    await confirmTimes();

    expect(getMondayRecords(phone).attendances).toMatchObject([
      { autoClosed: false, source: 'manual' },
    ]);
    expect(screen.queryByText(/No clock-out/)).toBeNull();
  });

  test('recomputes the pay from a corrected time', async () => {
    const phone = await renderOfflineOnTuesday();
    await enterClockOutTime('19:00');

    await confirmTimes();

    expect(getMondayRecords(phone).entry).toMatchObject({ workUnits: 1.5, payKrw: 270_000 });
  });

  test('says that a time before the clock-in is on the next day', async () => {
    await renderOfflineOnTuesday();

    await enterClockOutTime('01:00');

    expect(await screen.findByText('Ends the next day')).toBeOnTheScreen();
    expect(screen.getByText('18h')).toBeOnTheScreen();
  });

  test('rejects a time in the future', async () => {
    await renderOfflineOnTuesday();
    await enterClockOutTime('06:55');

    await pressButton('Confirm times');

    expect(await screen.findByText(/in the future/)).toBeOnTheScreen();
  });
});
