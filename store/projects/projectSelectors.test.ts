import { selectCurrentProject } from '@/store/projects/projectSelectors';
import { buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { buildState } from '@/test/factories/state';

const olderProject = buildProject();
const newerProject = buildProject({ joinedAt: '2026-02-01T00:00:00.000Z' });
const journalEntries = [
  buildEntry({ projectId: newerProject.id, date: '2026-02-27' }),
  buildEntry({ projectId: newerProject.id, date: '2026-03-05' }),
  buildEntry({ projectId: olderProject.id, date: '2026-03-06' }),
];

test('the current project of a new phone is the one with the latest entry', () => {
  const state = buildState({ projects: [olderProject, newerProject], journalEntries });

  expect(selectCurrentProject(state).id).toBe(olderProject.id);
});

test('an archived project with the latest entry is not the current project', () => {
  const projects = [{ ...olderProject, status: 'archived' }, newerProject];

  expect(selectCurrentProject(buildState({ projects, journalEntries })).id).toBe(newerProject.id);
});
