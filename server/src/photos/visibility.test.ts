import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError } from '../../../test/server/assertions.ts';
import { collectChannelMessages } from '../../../test/server/channelMessages.ts';
import { addTestMember, createTestTeam, createTestUser } from '../../../test/server/fixtures.ts';
import { createTestEntry, listItems } from '../../../test/server/journal.ts';
import { createTestPhoto, uploadPhoto } from '../../../test/server/photos.ts';

const team = { ...(await createTestTeam()), uploader: await createTestUser() };
const { project, uploader } = team;
const projectId = project.id;
await addTestMember(project, uploader);

async function createJournalPhoto(user = uploader) {
  const entry = await createTestEntry({ user, project }, { workUnits: 1 });
  return createTestPhoto(user, { projectId, entryId: entry.id });
}

const CALLERS = ['uploader', 'leader', 'member', 'formerMember', 'outsider', 'signedOut'];

const REQUESTS = {
  'POST /photos': (client, { entryId }) =>
    uploadPhoto(client, { projectId, ...(entryId && { entryId }) }),
  'POST /photos with the same id': (client, { id }) => uploadPhoto(client, { projectId, id }),
  'GET /photos': (client) => client.get(`/photos?projectId=${projectId}`),
  'GET /photos/:id/file': (client, { fileUrl }) => client.get(fileUrl),
  'GET /photos/:id/file?size=thumbnail': (client, { fileUrl }) =>
    client.get(`${fileUrl}?size=thumbnail`),
  'PATCH /photos/:id': (client, { id }) => client.patch(`/photos/${id}`, { caption: '수정' }),
  'DELETE /photos/:id': (client, { id }) => client.delete(`/photos/${id}`),
};

// The statuses are in the order of CALLERS.
const CASES = [
  ['feed', 'POST /photos', [200, 200, 200, 403, 404, 401]],
  ['feed', 'POST /photos with the same id', [200, 404, 404, 404, 404, 401]],
  ['feed', 'GET /photos', [200, 200, 200, 403, 404, 401]],
  ['feed', 'GET /photos/:id/file', [200, 200, 200, 403, 404, 401]],
  ['feed', 'GET /photos/:id/file?size=thumbnail', [200, 200, 200, 403, 404, 401]],
  ['feed', 'PATCH /photos/:id', [200, 403, 403, 403, 404, 401]],
  ['feed', 'DELETE /photos/:id', [204, 204, 403, 403, 404, 401]],
  ['journal', 'POST /photos', [200, 404, 404, 404, 404, 401]],
  ['journal', 'POST /photos with the same id', [200, 404, 404, 404, 404, 401]],
  ['journal', 'GET /photos/:id/file', [200, 404, 404, 404, 404, 401]],
  ['journal', 'GET /photos/:id/file?size=thumbnail', [200, 404, 404, 404, 404, 401]],
  ['journal', 'PATCH /photos/:id', [200, 404, 404, 404, 404, 401]],
  ['journal', 'DELETE /photos/:id', [204, 404, 404, 404, 404, 401]],
];

for (const [kind, route, expectedStatuses] of CASES) {
  for (const [index, caller] of CALLERS.entries()) {
    test(`${route} for a ${kind} photo returns ${expectedStatuses[index]} to ${caller}`, async (t) => {
      const photo = await (kind === 'feed'
        ? createTestPhoto(uploader, { projectId })
        : createJournalPhoto());
      t.after(() => uploader.delete(`/photos/${photo.id}`));

      const response = await REQUESTS[route](team[caller], photo);

      assert.equal(response.statusCode, expectedStatuses[index]);
    });
  }
}

test('GET /photos omits journal photos', async () => {
  const photo = await createJournalPhoto();

  const photos = await listItems(team.leader, '/photos');

  assert.ok(!photos.some(({ id }) => id === photo.id));
});

test('GET /photos without projectId omits a project that the caller has left', async () => {
  await createTestPhoto(uploader, { projectId });

  assert.deepEqual(await listItems(team.formerMember, '/photos'), []);
});

test('a former member can read their own journal photo', async () => {
  const photo = await createJournalPhoto(team.formerMember);

  const response = await team.formerMember.get(photo.fileUrl);

  assert.equal(response.statusCode, 200);
});

test('a journal photo publishes an event to its owner only', async () => {
  const entry = await createTestEntry({ user: team.member, project });

  const messages = await collectChannelMessages(() =>
    createTestPhoto(team.member, { projectId, entryId: entry.id }),
  );

  assert.deepEqual(
    messages.map(({ audience }) => audience),
    [{ userId: team.member.id }],
  );
});

test('POST /photos returns 422 for the feed of an archived project', async () => {
  const archivedTeam = await createTestTeam({ status: 'archived' });

  const response = await uploadPhoto(archivedTeam.member, { projectId: archivedTeam.project.id });

  assertError(response, 422, 'project_archived');
});
