import { addDays } from '@harupum/domain/time';
import { range, sumBy } from 'es-toolkit';

import { selectMonths } from '@/store/sync/syncSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';

async function restartOfflineWithHistory(dayCount) {
  const project = buildProject();
  const journalEntries = range(dayCount).map((index) =>
    buildEntry({
      projectId: project.id,
      date: addDays('2026-03-08', -index),
      notes: '작업'.repeat(100),
    }),
  );
  const phone = await createTestPhone({
    backend: await startFakeApi({ projects: [project], journalEntries }),
  });
  phone.setOnline(false);
  await phone.restart();
  return phone;
}

test('ten years of entries, over 2 MB in total, load offline after a restart', async () => {
  const phone = await restartOfflineWithHistory(3650);

  await phone.runSync();

  const months = Object.values(selectMonths(phone.getState()));
  expect(sumBy(months, (month) => Object.keys(month.journalEntries).length)).toBe(3650);
});

test('start-up reads only the current and the previous month', async () => {
  const phone = await restartOfflineWithHistory(120);

  expect(Object.keys(selectMonths(phone.getState()))).toEqual(['2026-02', '2026-03']);
});
