import { selectCareer, selectCareerYears } from '@/store/career/careerSelectors';
import { saveEntry } from '@/store/journal/journalThunks';
import { createTestPhone } from '@/test/createTestPhone';
import { buildAttendance, buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { buildState } from '@/test/factories/state';
import { startFakeApi } from '@/test/fakeApi/FakeApi';

const project = buildProject();
const projectId = project.id;
const records = {
  projects: [project],
  journalEntries: [buildEntry({ projectId, date: '2025-06-02' })],
};

test('a synced write reuses the totals of the other months', async () => {
  const phone = await createTestPhone({ backend: await startFakeApi(records) });
  const [june] = selectCareer(phone.getState(), '').months;

  await phone.dispatch(saveEntry({ projectId, date: '2026-03-09' }, { workUnits: 1 }));
  await phone.runSync();

  expect(selectCareer(phone.getState(), '').months[1].totals).toBe(june.totals);
});

test('omits a year that has only an open attendance', () => {
  const state = buildState({
    ...records,
    attendances: [buildAttendance({ projectId, clockOutAt: null })],
  });

  expect(selectCareerYears(state)).toEqual(['2025']);
});
