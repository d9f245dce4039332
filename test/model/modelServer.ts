// The real server on a temporary database, in the test's own process.
import { after } from 'node:test';

import { autoCloseAttendances } from '@harupum/server/attendances/autoCloseJob';
import { createSession } from '@harupum/server/auth/sessions';

import { FakeTimeSource } from '@/test/fakes/FakeTimeSource';
import { startTestServer } from '@/test/server/startTestServer';

// Parents precede the tables that reference them.
const USER_COLUMNS_BY_TABLE = {
  projects: 'owner_id',
  memberships: 'user_id',
  attendances: 'user_id',
  journal_entries: 'user_id',
  expenses: 'user_id',
  payments: 'user_id',
  tombstones: 'user_id',
  sync_cursors: 'user_id',
  idempotency_keys: 'user_id',
};

export const timeSource = new FakeTimeSource();
export const server = await startTestServer({ timeSource });
after(() => server.close());

const { database } = server.context;

export function createUserSession(identifier: string) {
  return createSession(database, identifier, 'en', timeSource.now());
}

export async function revokeToken(token: string): Promise<void> {
  const headers = { authorization: `Bearer ${token}` };
  await server.app.inject({ method: 'DELETE', url: '/auth/token', headers });
}

export function runAutoCloseJob(): Promise<void> {
  return autoCloseAttendances(server.context);
}

/** Returns what a new phone would pull. */
export async function readServerJournal(token: string) {
  const headers = { authorization: `Bearer ${token}` };
  return (await server.app.inject({ url: '/sync', headers })).json();
}

/** Copies the user's rows, and returns the function that restores them. */
export async function backUpUser(userId: string): Promise<() => Promise<void>> {
  const pool = database.$client;
  const tables = Object.entries(USER_COLUMNS_BY_TABLE);
  const tableCopies = tables.map(
    ([table, column]) =>
      `(select json_agg(${table})::text from ${table} where ${column} = $1) as ${table}`,
  );
  const {
    rows: [backup],
  } = await pool.query(`select sync_version, ${tableCopies} from users where id = $1`, [userId]);

  return async () => {
    for (const [table, column] of tables.toReversed()) {
      await pool.query(`delete from ${table} where ${column} = $1`, [userId]);
    }
    for (const [table] of tables) {
      await pool.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [backup[table]],
      );
    }
    await pool.query('update users set sync_version = $2 where id = $1', [
      userId,
      backup.sync_version,
    ]);
  };
}
