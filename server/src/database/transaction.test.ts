import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { sql } from 'drizzle-orm';

import { context, createTestUser, database, logLines } from '../../../test/server/fixtures.ts';
import { getSyncVersion } from '../sync/queries.ts';
import { runSyncWrite } from '../sync/syncWrite.ts';
import { runTransaction } from './transaction.ts';

test('a rejection rolls back prepared statements', async () => {
  const user = await createTestUser();

  await assert.rejects(runSyncWrite(context, user.id, () => Promise.reject(new Error('Refused'))));

  assert.equal(await getSyncVersion(database, user.id), 0);
});

test('an after-commit callback sees the committed data', async () => {
  const user = await createTestUser();
  const versions = [];

  const writtenVersion = await runSyncWrite(
    context,
    user.id,
    async ({ transaction, syncVersion }) => {
      transaction.afterCommit(async () => versions.push(await getSyncVersion(database, user.id)));
      return syncVersion;
    },
  );

  assert.deepEqual(versions, [writtenVersion]);
});

test("a rolled-back transaction's callback does not run, also after the connection's next commit", async () => {
  const callback = mock.fn();

  await assert.rejects(
    runTransaction(context, async (transaction) => {
      transaction.afterCommit(callback);
      throw new Error('Refused');
    }),
  );
  await runTransaction(context, async () => {});

  assert.equal(callback.mock.callCount(), 0);
});

test('a failing after-commit callback is logged and does not fail the transaction', async () => {
  await runTransaction(context, async (transaction) => {
    transaction.afterCommit(() => Promise.reject(new Error('Disk is full')));
  });

  assert.match(logLines.join(''), /Disk is full/);
});

test('a snapshot does not see a later commit', async () => {
  const user = await createTestUser();

  const version = await runTransaction(
    context,
    async (snapshot) => {
      await getSyncVersion(snapshot, user.id);
      await runSyncWrite(context, user.id, async () => {});
      return getSyncVersion(snapshot, user.id);
    },
    'snapshot',
  );

  assert.equal(version, 0);
});

test('the pool recovers from a connection that is lost during a transaction', async () => {
  const user = await createTestUser();

  await assert.rejects(
    runTransaction(context, (transaction) =>
      transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    ),
  );

  assert.equal((await user.get('/account')).statusCode, 200);
});
