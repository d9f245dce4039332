import { getEntryId } from '@harupum/domain/journalEntry';

import { buildPhoto } from '@/test/factories/photo';
import { TEST_JPEG } from '@/test/testJpeg';

import { type CreateUser, createUserWithProject } from '../contractUser';

function createPhotoForm(fields: Record<string, string>): FormData {
  const form = new FormData();
  form.append('takenAt', '2026-03-08T06:00:00.000Z');
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(TEST_JPEG)]), 'photo.jpg');
  return form;
}

export function defineCases(createUser: CreateUser) {
  test('GET /photos lists an uploaded and edited feed photo', async () => {
    const { client, projectId } = await createUserWithProject(createUser, { type: 'team' });
    const id = crypto.randomUUID();
    await client.post('/photos', createPhotoForm({ id, projectId, caption: '난간 파손' }));
    await client.patch(`/photos/${id}`, { isIssue: true });

    const { body } = await client.get('/photos?isIssue=true');

    const { id: uploaderId, name: uploaderName } = client.user;
    expect(body.items).toEqual([
      buildPhoto({ id, projectId, uploaderId, uploaderName, caption: '난간 파손', isIssue: true }),
    ]);
  });

  test('POST /photos does not restore a deleted journal photo', async () => {
    const { client, projectId } = await createUserWithProject(createUser);
    const day = { projectId, date: '2026-03-08' };
    const entryId = getEntryId({ ...day, userId: client.user.id });
    const fields = { id: crypto.randomUUID(), projectId, entryId };
    await client.put(`/journal-entries/${entryId}`, { ...day, workUnits: 1 });
    await client.post('/photos', createPhotoForm(fields));
    await client.delete(`/photos/${fields.id}`);

    const { status } = await client.post('/photos', createPhotoForm(fields));

    expect(status).toBe(204);
    expect((await client.get('/journal-entries')).body.items).toMatchObject([{ photoIds: [] }]);
  });
}
