import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { getPeriod, getWorkDate } from '@harupum/domain/time';

import { startTestServer } from '../../test/server/startTestServer.ts';
import { AdjustableTimeSource } from '../api/AdjustableTimeSource.ts';
import { signInUser } from '../api/signInUser.ts';
import { seedDemoData } from './seedDemoData.ts';
import { TEST_LOGINS } from './testLogins.ts';

const timeSource = new AdjustableTimeSource();
const server = await startTestServer({ timeSource });
before(() => seedDemoData(server, timeSource));
after(() => server.close());

async function listProjects({ identifier }) {
  const user = await signInUser(server, identifier);
  return (await user.get('/projects')).json().items;
}

async function listWorkerEntryDates() {
  const worker = await signInUser(server, TEST_LOGINS.worker.identifier);
  return (await worker.get('/journal-entries')).json().items.map(({ date }) => date);
}

test('the worker has a personal project and is a member of a team', async () => {
  const projects = await listProjects(TEST_LOGINS.worker);

  assert.ok(projects.some(({ type }) => type === 'personal'));
  assert.ok(projects.some(({ type, role }) => type === 'team' && role === 'member'));
});

test('the worker has entries in at least 12 months', async () => {
  const periods = (await listWorkerEntryDates()).map(getPeriod);

  assert.ok(new Set(periods).size >= 12);
});

test('the worker has no entry today', async () => {
  assert.ok(!(await listWorkerEntryDates()).includes(getWorkDate(timeSource.now())));
});

test('the new user has no project', async () => {
  assert.deepEqual(await listProjects(TEST_LOGINS.newUser), []);
});

test('a second run adds nothing', async () => {
  const expectedProjects = await listProjects(TEST_LOGINS.leader);

  await seedDemoData(server, timeSource);

  assert.deepEqual(await listProjects(TEST_LOGINS.leader), expectedProjects);
});
