import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { MAX_PHOTO_BYTES } from '@harupum/domain/limits';
import { addMilliseconds } from '@harupum/domain/time';
import { range, uniq } from 'es-toolkit';
import { Client } from 'pg';
import sharp from 'sharp';

import {
  assertError,
  assertFieldError,
  countConcurrentStatuses,
} from '../../../test/server/assertions.ts';
import { collectChannelMessages } from '../../../test/server/channelMessages.ts';
import {
  context,
  createTestTeam,
  createTestWorker,
  logLines,
  NOW,
} from '../../../test/server/fixtures.ts';
import {
  createTestEntry,
  listEntries,
  listItems,
  pullChanges,
} from '../../../test/server/journal.ts';
import {
  countStoredFiles,
  createTestImage,
  createTestPhoto,
  uploadPhoto,
} from '../../../test/server/photos.ts';
import { deliverPushMessages, registerTestPushToken } from '../../../test/server/push.ts';
import { FEED_PAGE_SIZE } from './queries.ts';

async function createJournal() {
  const worker = await createTestWorker();
  const entry = await createTestEntry(worker);
  return { user: worker.user, fields: { projectId: entry.projectId, entryId: entry.id } };
}

async function readStoredMetadata(image, size = 'full') {
  const { user, fields } = await createJournal();
  const { fileUrl } = await createTestPhoto(user, fields, await image.toBuffer());
  return sharp((await user.get(`${fileUrl}?size=${size}`)).rawPayload).metadata();
}

for (const [title, image, size, expectedDimensions] of [
  ['reduces the long edge to 2048 px', createTestImage(3000, 4000).jpeg(), 'full', [1536, 2048]],
  ['does not enlarge a small PNG', createTestImage(640, 480).png(), 'full', [640, 480]],
  ['makes a thumbnail of a WebP', createTestImage(1600, 1200).webp(), 'thumbnail', [720, 540]],
  [
    'applies the EXIF orientation',
    createTestImage(40, 30).withMetadata({ orientation: 6 }).jpeg(),
    'full',
    [30, 40],
  ],
]) {
  test(`POST /photos ${title}`, async () => {
    const { format, width, height } = await readStoredMetadata(image, size);

    assert.deepEqual([format, width, height], ['jpeg', ...expectedDimensions]);
  });
}

test('POST /photos removes GPS metadata', async () => {
  const image = createTestImage(40, 30)
    .withExif({ IFD3: { GPSLatitude: '37/1 30/1 0/1' } })
    .jpeg();

  assert.equal((await readStoredMetadata(image)).exif, undefined);
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';

for (const [title, createContent, status, code] of [
  ['an empty file', () => Buffer.alloc(0), 422, 'photo_invalid'],
  ['a PDF', () => Buffer.from('%PDF-1.7'), 422, 'photo_invalid'],
  ['an SVG', () => Buffer.from(SVG), 422, 'photo_invalid'],
  [
    'a truncated JPEG',
    async () => (await createTestImage(800, 600).jpeg().toBuffer()).subarray(0, 1500),
    422,
    'photo_invalid',
  ],
  ['a file over 10 MB', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, 'photo_too_large'],
  [
    'an image over 50 megapixels',
    () => createTestImage(10_001, 5000).jpeg({ optimiseCoding: false }).toBuffer(),
    413,
    'photo_too_large',
  ],
  [
    'a progressive JPEG that needs too much memory',
    () =>
      createTestImage(6000, 5000)
        .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
        .toBuffer(),
    413,
    'photo_too_large',
  ],
]) {
  test(`POST /photos refuses ${title} and stores no file`, async () => {
    const { user, fields } = await createJournal();
    const fileCount = await countStoredFiles();

    const response = await uploadPhoto(user, fields, await createContent());

    assertError(response, status, code);
    assert.equal(await countStoredFiles(), fileCount);
  });
}

test('POST /photos logs no error for a file over 10 MB', async () => {
  const { user, fields } = await createJournal();

  await uploadPhoto(user, fields, Buffer.alloc(MAX_PHOTO_BYTES + 1));

  assert.deepEqual(uniq(logLines.map((line) => JSON.parse(line).msg)), ['Request completed']);
});

for (const [description, content] of [
  ['a stored photo', undefined],
  ['a file over 10 MB', Buffer.alloc(MAX_PHOTO_BYTES + 1)],
]) {
  test(`POST /photos deletes the temporary file of ${description}`, async () => {
    const { user, fields } = await createJournal();

    await uploadPhoto(user, fields, content);

    assert.deepEqual(await readdir(context.fileStorage.temporaryDirectory), []);
  });
}

test('POST /photos names a caption over 200 characters', async () => {
  const { user, fields } = await createJournal();

  assertFieldError(await uploadPhoto(user, { ...fields, caption: '가'.repeat(201) }), 'caption');
});

test('POST /photos returns 422 for a JSON body', async () => {
  const { user, fields } = await createJournal();

  assertError(await user.post('/photos', fields), 422, 'validation_failed');
});

test('POST /photos stores ten of eleven concurrent photos of an entry', async () => {
  const { user, fields } = await createJournal();
  const fileCount = await countStoredFiles();

  const statuses = await countConcurrentStatuses(11, () => uploadPhoto(user, fields));

  assert.deepEqual(statuses, { 200: 10, 422: 1 });
  assert.equal(await countStoredFiles(), fileCount + 20);
});

test('POST /photos stores a repeated id once', async () => {
  const { user, fields } = await createJournal();
  const id = randomUUID();
  const fileCount = await countStoredFiles();

  const statuses = await countConcurrentStatuses(3, () => uploadPhoto(user, { ...fields, id }));

  assert.deepEqual(statuses, { 200: 3 });
  assert.deepEqual((await listEntries(user))[0].photoIds, [id]);
  assert.equal(await countStoredFiles(), fileCount + 2);
});

test('POST /photos keeps the files when the connection is lost after the commit', async (t) => {
  const { user, fields } = await createJournal();
  const id = randomUUID();
  const { query } = Client.prototype;
  const { mock } = t.mock.method(Client.prototype, 'query', function (statement, ...rest) {
    const result = query.call(this, statement, ...rest);
    if (statement !== 'commit') return result;
    return result.then(() => Promise.reject(new Error('Connection terminated unexpectedly')));
  });

  assertError(await uploadPhoto(user, { ...fields, id }), 503, 'service_unavailable');

  mock.restore();
  assert.equal((await user.get(`/photos/${id}/file`)).statusCode, 200);
});

test('POST /photos replaces a future takenAt with the current time', async () => {
  const { user, fields } = await createJournal();

  const photo = await createTestPhoto(user, { ...fields, takenAt: '2030-01-01T00:00:00Z' });

  assert.equal(photo.takenAt, NOW);
});

test('GET /sync returns the entry of a new photo', async () => {
  const { user, fields } = await createJournal();
  const { cursor } = await pullChanges(user);

  const photo = await createTestPhoto(user, fields);

  assert.deepEqual((await pullChanges(user, cursor)).journalEntries[0].photoIds, [photo.id]);
});

test('an upload that arrives after its deletion returns 204', async () => {
  const { user, fields } = await createJournal();
  const id = randomUUID();
  await user.delete(`/photos/${id}`);

  assert.equal((await uploadPhoto(user, { ...fields, id })).statusCode, 204);
});

test('a repeated upload does not restore a photo that the leader deleted', async () => {
  const { project, leader, member } = await createTestTeam();
  const { id } = await createTestPhoto(member, { projectId: project.id });
  await leader.delete(`/photos/${id}`);

  await uploadPhoto(member, { projectId: project.id, id });

  assert.deepEqual(await listItems(leader, '/photos'), []);
});

test('DELETE /photos/:id deletes both files', async () => {
  const { user, fields } = await createJournal();
  const fileCount = await countStoredFiles();
  const photo = await createTestPhoto(user, fields);

  await user.delete(`/photos/${photo.id}`);

  assert.equal(await countStoredFiles(), fileCount);
});

test('DELETE /photos/:id deletes an entry that holds nothing else', async () => {
  const { user, fields } = await createJournal();
  const photo = await createTestPhoto(user, fields);

  await user.delete(`/photos/${photo.id}`);

  assert.deepEqual(await listEntries(user), []);
});

test('GET /photos pages the feed, newest first', async () => {
  const { user, project } = await createTestWorker({ type: 'team' });
  const expectedPhotos = await Promise.all(
    range(FEED_PAGE_SIZE + 1).map((index) =>
      createTestPhoto(user, { projectId: project.id, takenAt: addMilliseconds(NOW, -index) }),
    ),
  );

  const firstPage = (await user.get('/photos')).json();
  const secondPage = (await user.get(`/photos?cursor=${firstPage.nextCursor}`)).json();

  assert.deepEqual([...firstPage.items, ...secondPage.items], expectedPhotos);
  assert.equal(secondPage.nextCursor, null);
});

test('GET /photos?isIssue=true lists issues with their uploader', async () => {
  const { project, leader, member } = await createTestTeam();
  await createTestPhoto(member, { projectId: project.id });
  await createTestPhoto(member, { projectId: project.id, isIssue: true, caption: '난간 파손' });

  const photos = await listItems(leader, '/photos?isIssue=true');

  assert.deepEqual(
    photos.map(({ caption, uploaderName }) => [caption, uploaderName]),
    [['난간 파손', '이만수']],
  );
});

test('a feed photo publishes photo.added', async () => {
  const { user, project } = await createTestWorker({ type: 'team' });
  const fields = { projectId: project.id, id: randomUUID() };

  const [message] = await collectChannelMessages(() => createTestPhoto(user, fields));

  assert.deepEqual(message.event, { type: 'photo.added', ...fields });
});

for (const [recipient, expectedCount] of Object.entries({
  leader: 1,
  member: 0,
  formerMember: 0,
})) {
  test(`a member's issue photo, uploaded twice, sends ${expectedCount} push messages to ${recipient}`, async () => {
    const team = await createTestTeam();
    const fields = { projectId: team.project.id, id: randomUUID(), isIssue: true };
    await registerTestPushToken(team[recipient]);

    await createTestPhoto(team.member, fields);
    await createTestPhoto(team.member, fields);

    assert.equal((await deliverPushMessages(team[recipient])).length, expectedCount);
  });
}

test('PATCH /photos/:id notifies the team when the photo becomes an issue', async () => {
  const { project, leader, member } = await createTestTeam();
  await registerTestPushToken(leader);
  const { id } = await createTestPhoto(member, { projectId: project.id });

  await member.patch(`/photos/${id}`, { isIssue: true });

  assert.equal((await deliverPushMessages(leader)).length, 1);
});

test('PATCH /photos/:id keeps an omitted field', async () => {
  const { user, project } = await createTestWorker({ type: 'team' });
  const photo = await createTestPhoto(user, { projectId: project.id, isIssue: true });

  await user.patch(`/photos/${photo.id}`, { caption: '조치 중' });

  assert.deepEqual(await listItems(user, '/photos'), [{ ...photo, caption: '조치 중' }]);
});
