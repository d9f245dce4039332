import { screen } from '@testing-library/react-native';

import { buildEntry } from '@/test/factories/journal';
import { buildPayment, buildPaySettings } from '@/test/factories/pay';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const project = buildProject();
const projectId = project.id;
const SETTLEMENT_PATH = `/project/${projectId}/settlement?period=2026-02`;
const ADVANCE = buildPayment({ projectId, memo: '가불' });

/** February 2026 has a gross pay of 360,000. */
async function openPath(path, records) {
  const journalEntries = [
    buildEntry({ projectId, date: '2026-02-05', workUnits: 2 }),
    buildEntry({ projectId, date: '2025-12-05' }),
  ];
  const api = await startFakeApi({ projects: [project], journalEntries, ...records });
  return { api, phone: await renderApp({ backend: api, path }) };
}

describe('settlement', () => {
  test("opens from the Journal tab at the tab's month", async () => {
    await openPath(`/project/${projectId}?period=2026-02`);

    await pressButton(/Feb settlement/);

    expect(await screen.findByLabelText('Gross pay, ₩360,000')).toBeOnTheScreen();
  });

  test("opens from Career's outstanding months", async () => {
    await openPath('/career', { payments: [ADVANCE] });

    await pressButton(/February 2026.*₩260,000/);

    expect(await screen.findByLabelText('Difference, ₩260,000')).toBeOnTheScreen();
  });

  test('displays no estimate for a month before the earliest rates', async () => {
    await openPath(`/project/${projectId}/settlement?period=2025-12`);

    expect(await screen.findByText(/no estimate for this month/)).toBeOnTheScreen();
    expect(screen.queryByText('Estimated net')).toBeNull();
  });

  test('does not label an untracked month as outstanding', async () => {
    await openPath(SETTLEMENT_PATH);

    expect(await screen.findByText('Estimated to receive')).toBeOnTheScreen();
  });

  test('labels a partly paid month as outstanding', async () => {
    await openPath(SETTLEMENT_PATH, { payments: [ADVANCE] });

    expect(await screen.findByText('Estimated outstanding')).toBeOnTheScreen();
  });

  test('labels payments above the net pay', async () => {
    await openPath(SETTLEMENT_PATH, { payments: [{ ...ADVANCE, amountKrw: 400_000 }] });

    expect(await screen.findByText('Received above the estimate')).toBeOnTheScreen();
    expect(screen.getByText('₩40,000')).toBeOnTheScreen();
  });

  test('Paid in full settles the month while offline', async () => {
    const { phone } = await openPath(SETTLEMENT_PATH);
    phone.setOnline(false);

    await pressButton('Paid in full');

    expect(await screen.findByText('Received in full')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('Paid in full adds one payment when it is tapped again before the first is stored', async () => {
    const { api, phone } = await openPath(SETTLEMENT_PATH);
    const queueMutex = phone.dispatch(
      (_dispatch, _getState, dependencies) => dependencies.queueMutex,
    );
    await queueMutex.acquire();

    await pressButton('Paid in full');
    await pressButton('Paid in full');
    queueMutex.release();
    await screen.findByText('Recorded ₩360,000 as received');
    await phone.runSync();

    expect(api.account.getTable('payments').list()).toMatchObject([{ amountKrw: 360_000 }]);
  });
});

describe('payment form', () => {
  test('a new payment reduces the difference', async () => {
    await openPath(SETTLEMENT_PATH);
    await pressButton('Add payment');

    await enterText('Amount received', '₩150,000');
    await pressButton('Save');

    expect(await screen.findByLabelText('Difference, ₩210,000')).toBeOnTheScreen();
  });

  test('an edit replaces the amount', async () => {
    await openPath(SETTLEMENT_PATH, { payments: [ADVANCE] });
    await pressButton(/가불/);

    await enterText('Amount received', '12000000');
    await pressButton('Save');

    expect(await screen.findByLabelText('Received, − ₩12,000,000')).toBeOnTheScreen();
  });

  test('an amount above the limit gets a message that names the limit', async () => {
    await openPath(SETTLEMENT_PATH);
    await pressButton('Add payment');

    await enterText('Amount received', '100000001');
    await pressButton('Save');

    expect(await screen.findByText(/100,000,000/)).toBeOnTheScreen();
  });

  test('a deletion restores the difference', async () => {
    await openPath(SETTLEMENT_PATH, { payments: [ADVANCE] });
    await pressButton(/가불/);

    await pressButton('Delete payment');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Difference, ₩360,000')).toBeOnTheScreen();
  });
});

describe('pay settings', () => {
  async function openSettings(records) {
    const { phone } = await openPath(`/project/${projectId}`, records);
    await pressButton(/Pay settings/);
    return phone;
  }

  test('a deduction mode adds its lines to the settlement', async () => {
    await openPath(SETTLEMENT_PATH);
    await pressButton('Pay settings');

    await pressChip('Daily worker');
    await pressButton('Save');

    expect(await screen.findByLabelText('Income tax, − ₩5,670')).toBeOnTheScreen();
    expect(screen.getByLabelText('Local income tax, − ₩560')).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated net, ₩353,770')).toBeOnTheScreen();
  });

  test("an own wage replaces the project's default", async () => {
    await openSettings();

    await enterText('My daily wage', '250,000원');
    await pressButton('Save');

    expect(await screen.findByText('My daily wage ₩250,000')).toBeOnTheScreen();
  });

  test("an empty wage restores the project's default", async () => {
    await openSettings({ paySettings: [buildPaySettings({ projectId, wageKrw: 250_000 })] });

    await enterText('My daily wage', '');
    await pressButton('Save');

    expect(await screen.findByText('My daily wage ₩180,000')).toBeOnTheScreen();
  });

  test('saving while offline asks for a connection and keeps the wage', async () => {
    const phone = await openSettings();
    phone.setOnline(false);

    await enterText('My daily wage', '250000');
    await pressButton('Save');

    expect(await screen.findByText(/connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('My daily wage')).toHaveDisplayValue('250,000');
  });

  test.each(['/', '/projects'])("%s displays the member's own wage", async (path) => {
    await openPath(path, { paySettings: [buildPaySettings({ projectId, wageKrw: 250_000 })] });

    expect(await screen.findByText(/₩250,000/)).toBeOnTheScreen();
  });
});
