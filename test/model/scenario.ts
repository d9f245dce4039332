import assert from 'node:assert/strict';

import { sortBy } from 'es-toolkit';

import { saveProject } from '@/store/projects/projectThunks';
import { REPLICATED_RESOURCES } from '@/store/sync/monthRecords';

import { JournalModel } from './JournalModel';
import { ModelPhone } from './ModelPhone';
import { backUpUser, readServerJournal, timeSource } from './modelServer';

// The last day of a month, so that a sequence writes to two stored months.
const START_TIME = '2026-03-31T07:00:00+09:00';

export async function createProject(phone: ModelPhone, defaultWageKrw: number) {
  const id = crypto.randomUUID();
  await phone.runAction(saveProject(id, { name: 'Site', startDate: '2026-01-01', defaultWageKrw }));
  return { id, defaultWageKrw };
}

/** Returns a new user with two projects and two synced phones. */
export async function createScenario() {
  timeSource.set(START_TIME);
  const identifier = `${crypto.randomUUID()}@example.com`;
  const phones = [new ModelPhone(identifier), new ModelPhone(identifier)];
  for (const phone of phones) await phone.signIn();
  phones[0].network.signal = 'none';
  const projects = [
    await createProject(phones[0], 180_000),
    await createProject(phones[0], 210_000),
  ];
  for (const phone of phones) await phone.recoverAndSync();

  const { userId } = phones[0].state.session;
  const restoreBackup = await backUpUser(userId);
  return { userId, phones, projects, restoreBackup, model: new JournalModel(projects) };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** The first phone syncs twice, to pull what the second has sent. */
export async function syncPhones([first, second]: ModelPhone[]): Promise<void> {
  for (const phone of [first, second, first]) await phone.recoverAndSync();
}

/** Asserts that each phone displays the server's records, also after a restart, and returns them. */
export async function assertConverged(phones: ModelPhone[]) {
  const journal = await readServerJournal(phones[0].state.session.token);
  const assertDisplayed = (phone: ModelPhone): void => {
    assert.deepEqual(phone.state.queue.items, []);
    for (const resource of REPLICATED_RESOURCES) {
      const displayedRecords = sortBy(phone.listRecords(resource), ['id']);
      assert.deepEqual(displayedRecords, sortBy(journal[resource], ['id']));
    }
  };
  for (const phone of phones) {
    assertDisplayed(phone);
    phone.network.signal = 'none';
    await phone.restartApp();
    // Offline, a sync only loads the stored history.
    await phone.runSync();
    assertDisplayed(phone);
  }
  return journal;
}
