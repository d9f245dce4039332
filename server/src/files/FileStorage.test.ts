import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, test } from 'node:test';

import { FileStorage } from './FileStorage.ts';

let directory;
let storage;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'harupum-files-'));
  storage = await FileStorage.open(path.join(directory, 'files'));
});
afterEach(() => rm(directory, { recursive: true }));

function listFileKeys() {
  return Array.fromAsync(storage.list());
}

async function* generateInterruptedUpload() {
  yield 'partial';
  throw new Error('Connection lost');
}

test('read returns the content and size of a written stream', async () => {
  await storage.write('a.pdf', Readable.from(['ab', 'cd']));

  const { stream, sizeBytes } = await storage.read('a.pdf');

  assert.deepEqual([await text(stream), sizeBytes], ['abcd', 4]);
});

test('read returns undefined for a missing file', async () => {
  assert.equal(await storage.read('missing.pdf'), undefined);
});

test('an interrupted write leaves only the previous file', async () => {
  await storage.write('a.pdf', Buffer.from('previous'));

  await assert.rejects(storage.write('a.pdf', Readable.from(generateInterruptedUpload())));

  assert.deepEqual(await readdir(storage.temporaryDirectory), []);
  assert.equal(await text((await storage.read('a.pdf')).stream), 'previous');
});

test('delete is idempotent', async () => {
  await storage.write('a.jpg', Buffer.from('photo'));

  await storage.delete('a.jpg');
  await storage.delete('a.jpg');

  assert.deepEqual(await listFileKeys(), []);
});

test('write rejects a key that leaves the directory', async () => {
  await assert.rejects(storage.write('../a.jpg', Buffer.from('photo')), /fileKey must match/);
});

test('open names FILE_STORAGE_DIRECTORY when the path is not a directory', async () => {
  await storage.write('a.jpg', Buffer.from('photo'));

  await assert.rejects(
    FileStorage.open(path.join(directory, 'files/a.jpg')),
    /FILE_STORAGE_DIRECTORY/,
  );
});
