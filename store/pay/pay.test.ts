import { selectMonthEntries } from '@/store/journal/journalSelectors';
import { saveEntry } from '@/store/journal/journalThunks';
import { selectOutstandingMonths, selectPayments } from '@/store/pay/paySelectors';
import {
  addFullPayment,
  removePayment,
  savePaymentEdits,
  savePaySettings,
} from '@/store/pay/payThunks';
import { createTestPhone } from '@/test/createTestPhone';
import { buildEntry } from '@/test/factories/journal';
import { buildPayment, buildPaySettings } from '@/test/factories/pay';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';

const project = buildProject();
const projectId = project.id;

/** Each month from December 2025 to March 2026 has one entry of 180,000. */
async function createPhone(records = {}) {
  const dates = ['2025-12-05', '2026-01-05', '2026-02-05', '2026-03-05'];
  const journalEntries = dates.map((date) => buildEntry({ projectId, date }));
  const api = await startFakeApi({ projects: [project], journalEntries, ...records });
  return { api, phone: await createTestPhone({ backend: api }) };
}

describe('selectOutstandingMonths', () => {
  async function listOutstanding(records) {
    const { phone } = await createPhone(records);
    const months = selectOutstandingMonths(phone.getState(), '2026-03');
    return months.map(({ period, outstandingKrw }) => [period, outstandingKrw]);
  }

  test('omits a project without a payment or trackPayments', async () => {
    const otherProject = buildProject();
    const records = {
      projects: [project, otherProject],
      payments: [buildPayment({ projectId: otherProject.id })],
    };

    expect(await listOutstanding(records)).toEqual([]);
  });

  test('lists the finished months that have an estimate when trackPayments is set', async () => {
    const paySettings = [buildPaySettings({ projectId, trackPayments: true })];

    expect(await listOutstanding({ paySettings })).toEqual([
      ['2026-02', 180_000],
      ['2026-01', 180_000],
    ]);
  });

  test('lists only the unpaid month of a project that has a payment', async () => {
    const payments = [buildPayment({ projectId, amountKrw: 180_000 })];

    expect(await listOutstanding({ payments })).toEqual([['2026-01', 180_000]]);
  });
});

describe('addFullPayment while offline', () => {
  async function createOfflinePhone(records) {
    const { phone } = await createPhone(records);
    phone.setOnline(false);
    return phone;
  }

  function payFebruary(phone) {
    return phone.dispatch(
      addFullPayment({
        id: crypto.randomUUID(),
        projectId,
        period: '2026-02',
        paidDate: '2026-03-09',
      }),
    );
  }

  function listPayments(phone) {
    return selectPayments(phone.getState(), '2026-02', projectId);
  }

  test('adds what remains after an advance', async () => {
    const phone = await createOfflinePhone({ payments: [buildPayment({ projectId })] });

    await payFebruary(phone);

    expect(listPayments(phone)).toMatchObject([{ amountKrw: 80_000 }, { amountKrw: 100_000 }]);
  });

  test('adds nothing the second time', async () => {
    const phone = await createOfflinePhone();
    await payFebruary(phone);

    await payFebruary(phone);

    expect(listPayments(phone)).toHaveLength(1);
  });

  test('syncs one payment when two phones settle the same month', async () => {
    const { api, phone } = await createPhone();
    const phones = [phone, await createTestPhone({ backend: api })];
    for (const offlinePhone of phones) {
      offlinePhone.setOnline(false);
      await payFebruary(offlinePhone);
    }

    for (const offlinePhone of phones) {
      offlinePhone.setOnline(true);
      await offlinePhone.runSync();
    }

    expect(listPayments(phones[1])).toMatchObject([{ amountKrw: 180_000 }]);
  });

  test('syncs one payment when the first was deleted and added again', async () => {
    const phone = await createOfflinePhone();
    await payFebruary(phone);
    await phone.dispatch(removePayment(listPayments(phone)[0]));
    await payFebruary(phone);

    phone.setOnline(true);
    await phone.runSync();

    expect(phone.getState().queue.items).toEqual([]);
    expect(listPayments(phone)).toMatchObject([{ amountKrw: 180_000 }]);
  });
});

test("savePaymentEdits keeps another phone's edit to a different field", async () => {
  const payment = buildPayment({ projectId });
  const { api, phone } = await createPhone({ payments: [payment] });
  api.account.seed({ payments: [{ ...payment, memo: '가불' }] });

  await phone.dispatch(savePaymentEdits(payment, { ...payment, amountKrw: 70_000 }));
  await phone.runSync();

  expect(api.account.getTable('payments').list()).toMatchObject([
    { amountKrw: 70_000, memo: '가불' },
  ]);
});

test("an entry that is logged offline copies the member's own wage", async () => {
  const { phone } = await createPhone();
  await phone.dispatch(savePaySettings(projectId, { wageKrw: 250_000 }));
  phone.setOnline(false);

  await phone.dispatch(saveEntry({ projectId, date: '2026-03-09' }, { workUnits: 1.5 }));

  expect(selectMonthEntries(phone.getState(), '2026-03')[0].payKrw).toBe(375_000);
});
