import { act, screen } from '@testing-library/react-native';

import { selectFailedItems, selectPendingCount } from '@/store/sync/syncSelectors';
import { emitAppStateChange } from '@/test/emitAppStateChange';
import { buildMembership } from '@/test/factories/membership';
import { buildProject } from '@/test/factories/project';
import { buildTbmAttendee, buildTbmReport } from '@/test/factories/tbmReport';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pressCheckbox } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const projectId = crypto.randomUUID();
const TAB_PATH = `/project/${projectId}?tab=tbm`;
const draft = buildTbmReport({ projectId });
const DRAFT_PATH = `/tbm/${draft.id}`;
const latestAttendance = {
  clockInAt: '2026-03-08T21:40:00.000Z',
  clockOutAt: null,
  insideFence: true,
  autoClosed: false,
};
const [presentMember, absentMember] = [
  { name: 'Present', latestAttendance },
  { name: 'Absent' },
].map((fields) =>
  buildMembership({ projectId, userId: crypto.randomUUID(), role: 'member', ...fields }),
);

async function renderTbm(path, { role = 'leader', ...records } = {}) {
  const project = buildProject({ id: projectId, type: 'team', role });
  const api = await startFakeApi({ projects: [project], ...records });
  const phone = await renderApp({ backend: api, path });
  return { api, phone, reportTable: api.account.getTable('tbmReports') };
}

async function renderNewReport(records = {}) {
  const result = await renderTbm(TAB_PATH, records);
  await pressButton('New TBM report');
  return result;
}

async function renderNewReportAfterClockIn() {
  const result = await renderTbm(TAB_PATH);
  await result.phone.runSync();
  result.api.account.seed({ memberships: [presentMember] });
  await pressButton('New TBM report');
  return result;
}

async function saveInBackground() {
  await act(() => emitAppStateChange('background'));
  await screen.findByText('Draft saved', {}, { timeout: 2000 });
}

test('a routine report takes four taps', async () => {
  const previous = buildTbmReport({ projectId, date: '2026-03-06', status: 'submitted' });
  const { phone, reportTable } = await renderTbm(TAB_PATH, { tbmReports: [previous] });

  await pressButton('New TBM report');
  await pressButton('Copy the previous report');
  await pressButton('Submit');
  await pressButton('Submit and lock');
  await screen.findByText('Submitted');
  await phone.runSync();

  const { summary, hazards, measures } = previous;
  expect(reportTable.list()[1]).toMatchObject({
    date: '2026-03-09',
    summary,
    hazards,
    measures,
    status: 'submitted',
  });
  expect(selectFailedItems(phone.getState())).toEqual([]);
});

test('attendees start as the members who clocked in today', async () => {
  await renderNewReport({ memberships: [presentMember, absentMember] });

  expect(await screen.findByRole('checkbox', { name: /Present/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Absent/ })).not.toBeChecked();
});

test('a member who clocked in after the last sync starts as an attendee', async () => {
  await renderNewReportAfterClockIn();

  expect(await screen.findByRole('checkbox', { name: /Present/, checked: true })).toBeOnTheScreen();
});

test('a queued report is sent without an attendee who has deleted their account', async () => {
  const { api, phone } = await renderNewReport({ memberships: [presentMember] });
  phone.setOnline(false);
  await enterText('Work summary', 'Strip forms');
  await saveInBackground();
  api.respondWith('GET', '/memberships', 200, { items: [], nextCursor: null });
  api.respondWithError('PUT', '/tbm-reports/:id', 'member_required');

  phone.setOnline(true);
  await phone.runSync();

  expect(phone.network.findRequests('PUT', '/tbm-reports/:id').at(-1).body).toMatchObject({
    summary: 'Strip forms',
    attendeeIds: [],
  });
});

test('a hazard chip adds the hazard and its measure', async () => {
  await renderNewReport();

  await pressCheckbox('Fire');

  expect(screen.getByLabelText('Hazard 1')).toHaveDisplayValue('Fire from welding sparks');
  expect(screen.getByLabelText('Safety measures')).toHaveDisplayValue(/extinguisher/);
});

test('a burst of keystrokes is saved in one request', async () => {
  const { phone } = await renderNewReport();

  for (const text of ['W', 'Wa', 'Wall']) await enterText('Work summary', text);
  await screen.findByText('Draft saved', {}, { timeout: 10_000 });
  await phone.runSync();

  expect(phone.network.findRequests('PUT', '/tbm-reports/:id')).toMatchObject([
    { body: { summary: 'Wall' } },
  ]);
});

test('leaving the form saves the last keystrokes', async () => {
  await renderNewReport();

  await enterText('Work summary', 'Strip forms');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Strip forms/ })).toBeOnTheScreen();
});

test('leaving an untouched form creates no draft', async () => {
  const { phone, reportTable } = await renderNewReportAfterClockIn();
  await screen.findByRole('checkbox', { name: /Present/, checked: true });

  await pressButton('Back');
  await phone.runSync();

  expect(reportTable.list()).toEqual([]);
});

test('offline saves of a draft share one queue item, which survives a restart', async () => {
  const { phone, reportTable } = await renderNewReport();
  phone.setOnline(false);

  await enterText('Work summary', 'Strip forms');
  await saveInBackground();
  await enterText('Safety measures', 'Pull nails');
  await saveInBackground();
  await phone.restart();

  expect(selectPendingCount(phone.getState())).toBe(1);
  phone.setOnline(true);
  await phone.runSync();
  expect(reportTable.list()).toMatchObject([{ summary: 'Strip forms', measures: 'Pull nails' }]);
});

test('leaving with a summary over the limit asks first', async () => {
  await renderNewReport();

  await enterText('Work summary', 'a'.repeat(2001));
  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('an unsaved edit does not re-create a deleted draft', async () => {
  const { phone, reportTable } = await renderTbm(TAB_PATH, { tbmReports: [draft] });
  await pressButton(/Wall forms on level 3/);
  await enterText('Work summary', 'Strip forms');

  await pressButton('Delete draft');
  await pressButton('Delete');
  await screen.findByText('No recent TBM reports');
  await phone.runSync();

  expect(reportTable.list()).toEqual([]);
});

test("the leader's open form shows a new confirmation with its time", async () => {
  const { phone, reportTable } = await renderTbm(DRAFT_PATH, { tbmReports: [draft] });
  await screen.findByText('0 of 1 confirmed');

  const attendees = [buildTbmAttendee({ confirmedAt: '2026-03-08T21:55:00.000Z' })];
  reportTable.put(buildTbmReport({ id: draft.id, projectId, attendees }));
  await phone.runSync();

  expect(await screen.findByText('1 of 1 confirmed')).toBeOnTheScreen();
  expect(screen.getByText('Confirmed 06:55')).toBeOnTheScreen();
});

test('an attendee opens the card on Home and confirms offline', async () => {
  const { phone } = await renderTbm('/', { role: 'member', tbmReports: [draft] });
  phone.setOnline(false);

  await pressButton(/TBM to confirm/);
  await screen.findByText('Open lift shaft');
  await pressButton('Confirm attendance');

  expect(await screen.findByText('Confirmed 07:00')).toBeOnTheScreen();
});

test('a confirmation that is sent later keeps the time of the tap', async () => {
  const { api, phone } = await renderTbm(DRAFT_PATH, { role: 'member', tbmReports: [draft] });
  phone.setOnline(false);
  await pressButton('Confirm attendance');
  await screen.findByText('Pending');
  await api.setTime('2026-03-09T08:00:00.000Z');

  phone.setOnline(true);
  await phone.runSync();

  expect(screen.getByText('Confirmed 07:00')).toBeOnTheScreen();
});

test('an attendee who confirmed an older revision reads again, and no failed item remains', async () => {
  const { phone, reportTable } = await renderTbm(DRAFT_PATH, {
    role: 'member',
    tbmReports: [draft],
  });
  phone.setOnline(false);
  await pressButton('Confirm attendance');
  await screen.findByText('Confirmed 07:00');
  reportTable.put({ ...draft, hazards: ['Live cable'], revision: 2 });
  const removeFault = phone.network.respondWith('PUT', '*', 422, {
    code: 'report_revision_outdated',
    message: 'revision must be 2, got 1',
  });
  phone.setOnline(true);
  await screen.findByText(/Read it again/);
  removeFault();

  await pressButton('Confirm attendance');
  await screen.findByText('Confirmed 07:00');
  await phone.runSync();

  expect(selectFailedItems(phone.getState())).toEqual([]);
});

test('an older report loads on request and opens read-only', async () => {
  const oldReport = buildTbmReport({ projectId, date: '2026-01-05', status: 'submitted' });
  await renderTbm(TAB_PATH, { tbmReports: [oldReport] });

  await pressButton('Show older reports');
  await pressButton(/Jan 5/);

  expect(await screen.findByText('Cover the shaft')).toBeOnTheScreen();
});

test('a link to a deleted draft offers Go to Home', async () => {
  await renderTbm(DRAFT_PATH, { role: 'member', tbmReports: [] });

  expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});
