import { createAttendanceTimes } from '@harupum/domain/attendance';
import { createTimestamp, MS_PER_HOUR } from '@harupum/domain/time';

import { selectAttendance, selectOpenAttendance } from '@/store/attendance/attendanceSelectors';
import {
  autoCloseDueAttendances,
  cancelAttendance,
  clockIn,
  clockOut,
  recordClockInPosition,
  saveAttendanceTimes,
} from '@/store/attendance/attendanceThunks';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveEntry } from '@/store/journal/journalThunks';
import { selectPendingCount } from '@/store/sync/syncSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';

const DATE = '2026-03-09';
const SITE_POSITION = { latitude: 37.5665, longitude: 126.978, accuracyM: 10, isMocked: false };
const project = buildProject({ siteLat: SITE_POSITION.latitude, siteLng: SITE_POSITION.longitude });

/** Returns an offline phone that clocked in at 07:00 on `DATE`. */
async function createClockedInPhone() {
  const phone = await createTestPhone({ backend: await startFakeApi({ projects: [project] }) });
  phone.setOnline(false);
  const id = await phone.dispatch(clockIn(project.id));
  return {
    phone,
    id,
    getAttendance: () => selectAttendance(phone.getState(), id),
    getEntry: () => selectDayRecords(phone.getState(), project.id, DATE).entry,
  };
}

async function clockOutAfter(phone, hourCount) {
  phone.timeSource.advance(hourCount * MS_PER_HOUR);
  await phone.dispatch(clockOut(selectOpenAttendance(phone.getState())));
}

describe('clockIn', () => {
  test('stores an open attendance at the time of the tap', async () => {
    const { getAttendance } = await createClockedInPhone();

    expect(getAttendance()).toMatchObject({
      clockInAt: createTimestamp(DATE, '07:00'),
      clockOutAt: null,
      source: 'tap',
    });
  });

  test('rejects while an attendance is open', async () => {
    const { phone } = await createClockedInPhone();

    await expect(phone.dispatch(clockIn(project.id))).rejects.toMatchObject({
      code: 'attendance_already_open',
    });
  });

  test('auto-closes an overdue attendance first', async () => {
    const { phone, getAttendance } = await createClockedInPhone();
    phone.timeSource.advance(24 * MS_PER_HOUR);

    await phone.dispatch(clockIn(project.id));

    expect(getAttendance().autoClosed).toBe(true);
  });
});

describe('recordClockInPosition', () => {
  test('stores a position on the site as inside the fence', async () => {
    const { phone, id, getAttendance } = await createClockedInPhone();
    phone.deviceServices.location.position = SITE_POSITION;

    await phone.dispatch(recordClockInPosition(id));

    expect(getAttendance()).toMatchObject({ inLat: 37.5665, inLng: 126.978, insideFence: true });
  });

  test.each([
    ['mocked', { isMocked: true }],
    ['less accurate than geofenceM', { accuracyM: 301 }],
  ])('omits a position that is %s', async (_description, fields) => {
    const { phone, id, getAttendance } = await createClockedInPhone();
    phone.deviceServices.location.position = { ...SITE_POSITION, ...fields };

    await phone.dispatch(recordClockInPosition(id));

    expect(getAttendance().inLat).toBeNull();
  });

  test('omits a position obtained an hour after the clock-in', async () => {
    const { phone, id, getAttendance } = await createClockedInPhone();
    phone.timeSource.advance(MS_PER_HOUR);

    await phone.dispatch(recordClockInPosition(id));

    expect(getAttendance().inLat).toBeNull();
  });

  test('discards a position that arrives after the attendance is cancelled', async () => {
    const { phone, id, getAttendance } = await createClockedInPhone();
    const resumeRequests = phone.deviceServices.location.pauseRequests();
    const positionRequest = phone.dispatch(recordClockInPosition(id));
    await phone.dispatch(cancelAttendance(getAttendance()));
    const expectedPendingCount = selectPendingCount(phone.getState());

    resumeRequests();
    await positionRequest;

    expect(selectPendingCount(phone.getState())).toBe(expectedPendingCount);
    expect(getAttendance()).toBeUndefined();
  });
});

describe('clockOut', () => {
  test('creates the entry with the suggested units', async () => {
    const { phone, getEntry } = await createClockedInPhone();

    await clockOutAfter(phone, 12);

    expect(getEntry()).toMatchObject({ workUnits: 1.5, payKrw: 270_000 });
  });

  test('adds a second attendance of the day to the same entry', async () => {
    const { phone, id, getEntry } = await createClockedInPhone();
    await clockOutAfter(phone, 3);
    await phone.dispatch(clockIn(project.id));

    await clockOutAfter(phone, 3);

    expect(getEntry()).toMatchObject({ workUnits: 1, attendanceId: id });
  });

  test('keeps units that the user has set', async () => {
    const { phone, getEntry } = await createClockedInPhone();
    await phone.dispatch(saveEntry({ projectId: project.id, date: DATE }, { workUnits: 2 }));

    await clockOutAfter(phone, 8);

    expect(getEntry().workUnits).toBe(2);
  });

  test('closes at the clock-in time when the device clock was set back', async () => {
    const { phone, getAttendance } = await createClockedInPhone();

    await clockOutAfter(phone, -1);

    expect(getAttendance().clockOutAt).toBe(createTimestamp(DATE, '07:00'));
  });

  test('auto-closes an attendance older than 16 hours', async () => {
    const { phone, getAttendance } = await createClockedInPhone();

    await clockOutAfter(phone, 17);

    expect(getAttendance()).toMatchObject({
      clockOutAt: createTimestamp(DATE, '16:00'),
      autoClosed: true,
    });
  });
});

test('autoCloseDueAttendances leaves an attendance of exactly 16 hours open', async () => {
  const { phone, getAttendance } = await createClockedInPhone();
  phone.timeSource.advance(16 * MS_PER_HOUR);

  await phone.dispatch(autoCloseDueAttendances());

  expect(getAttendance().clockOutAt).toBeNull();
});

test('saveAttendanceTimes rejects a clock-out in the future', async () => {
  const { phone, getAttendance } = await createClockedInPhone();
  await clockOutAfter(phone, 8);
  const times = createAttendanceTimes(DATE, '07:00', '15:01');

  await expect(phone.dispatch(saveAttendanceTimes(getAttendance(), times))).rejects.toMatchObject({
    code: 'date_in_future',
  });
});
