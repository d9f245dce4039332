import { getLastJournalDate } from '@/store/projects/getLastJournalDate';
import { buildProject } from '@/test/factories/project';

const archivedAt = '2026-02-10T15:30:00.000Z';
const leftAt = '2026-01-20T01:00:00.000Z';

test.each([
  ['today for an active project', {}, '2026-03-09'],
  ['the Asia/Seoul date of archivedAt', { archivedAt }, '2026-02-11'],
  ['the earlier of archivedAt and leftAt', { archivedAt, leftAt }, '2026-01-20'],
])('getLastJournalDate returns %s', (_description, fields, expectedDate) => {
  expect(getLastJournalDate(buildProject(fields), '2026-03-09')).toBe(expectedDate);
});
