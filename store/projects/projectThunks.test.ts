import { ConnectionError } from '@/services/apiErrors';
import { selectActiveProjects, selectProject } from '@/store/projects/projectSelectors';
import { removeProject, saveProject, saveProjectEdits } from '@/store/projects/projectThunks';
import { selectPendingCount } from '@/store/sync/syncSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';

const project = buildProject({ siteLat: 37.5, siteLng: 127 });

async function createOfflinePhone() {
  const phone = await createTestPhone({ backend: await startFakeApi({ projects: [project] }) });
  phone.setOnline(false);
  return phone;
}

async function sendQueue(phone) {
  phone.setOnline(true);
  await phone.runSync();
  return phone.network.findRequests('PUT', '/projects/:id').at(-1).body;
}

test('a project created offline is active at once, with the user as leader', async () => {
  const phone = await createOfflinePhone();
  const fields = { name: '판교 상가', defaultWageKrw: 200_000, startDate: '2026-03-09' };

  await phone.dispatch(saveProject(crypto.randomUUID(), fields));

  expect(selectActiveProjects(phone.getState())[0]).toMatchObject({ ...fields, role: 'leader' });
});

test('an edit sends only the changed fields', async () => {
  const phone = await createOfflinePhone();

  await phone.dispatch(saveProjectEdits(project, { name: project.name, defaultWageKrw: 190_000 }));

  expect(await sendQueue(phone)).toEqual({ defaultWageKrw: 190_000 });
});

test('an edit of one coordinate sends both', async () => {
  const phone = await createOfflinePhone();

  await phone.dispatch(saveProjectEdits(project, { siteLat: 37.6, siteLng: 127 }));

  expect(await sendQueue(phone)).toEqual({ siteLat: 37.6, siteLng: 127 });
});

test('an edit without changes queues nothing', async () => {
  const phone = await createOfflinePhone();

  await phone.dispatch(saveProjectEdits(project, { name: project.name }));

  expect(selectPendingCount(phone.getState())).toBe(0);
});

test('archiving offline sets archivedAt to the time of the action', async () => {
  const phone = await createOfflinePhone();

  await phone.dispatch(saveProject(project.id, { status: 'archived' }));

  expect(selectProject(phone.getState(), project.id).archivedAt).toBe(
    phone.timeSource.now().toISOString(),
  );
});

test('removeProject rejects with ConnectionError when offline', async () => {
  const phone = await createOfflinePhone();

  await expect(phone.dispatch(removeProject(project.id))).rejects.toThrow(ConnectionError);
});
