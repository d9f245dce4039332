import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { getEntryId } from '@harupum/domain/journalEntry';
import { addDays, createTimestamp, getPeriod } from '@harupum/domain/time';

import { RealtimeClient } from '@/services/RealtimeClient';

import { addFeedPhoto, assignTask, START_DATE } from '../server/httpFixtures.ts';

const FAILURE_DELAY_MS = 100;

/**
 * Writes one work day after another as a team's leader, with the app's own socket client connected.
 * A failed request ends its day and is not retried, because a retry could hide a lost write.
 */
export class LoadClient {
  readonly team;
  /** Has `{ id, fields }` for each 2xx response. `fields` is null for a deletion. */
  readonly acknowledgedWrites = [];
  readonly taskIds = [];
  readonly errors = [];
  eventCount = 0;
  readonly #realtimeClient;
  readonly #loop;
  #isStopped = false;

  constructor(team) {
    this.team = team;
    this.#realtimeClient = new RealtimeClient({
      url: `${team.leader.serverUrl}/realtime`,
      token: team.leader.token,
      onRefetchNeeded: () => (this.eventCount += 1),
    });
    this.#realtimeClient.connect();
    this.#loop = this.#writeDays();
  }

  async stop() {
    this.#isStopped = true;
    this.#realtimeClient.disconnect();
    await this.#loop;
  }

  async #writeDays() {
    for (let date = START_DATE; !this.#isStopped; date = addDays(date, 1)) {
      try {
        await this.#writeDay(date);
      } catch (error) {
        this.errors.push(error);
        await sleep(FAILURE_DELAY_MS);
      }
    }
  }

  async #writeDay(date) {
    const { leader, projectId } = this.team;
    await this.#putRecord('attendances', {
      clockInAt: createTimestamp(date, '07:00'),
      clockOutAt: createTimestamp(date, '17:00'),
    });
    await this.#putRecord(
      'journal-entries',
      { date, workUnits: 1.5 },
      getEntryId({ userId: leader.id, projectId, date }),
    );
    await this.#putRecord('expenses', { date, category: 'meals', amountKrw: 9000 });

    const paymentId = randomUUID();
    const payment = { projectId, period: getPeriod(date), paidDate: date, amountKrw: 180_000 };
    await leader.sendRequest('PUT', `/payments/${paymentId}`, payment);
    await leader.sendRequest('DELETE', `/payments/${paymentId}`);
    this.acknowledgedWrites.push({ id: paymentId, fields: null });

    const task = await assignTask(this.team);
    this.acknowledgedWrites.push({ id: task.id, fields: task });
    this.taskIds.push(task.id);

    const photo = await addFeedPhoto(this.team);
    this.acknowledgedWrites.push({ id: photo.id, fields: { takenAt: photo.takenAt } });
  }

  async #putRecord(resource, fields, id = randomUUID()) {
    const { leader, projectId } = this.team;
    await leader.sendRequest('PUT', `/${resource}/${id}`, { projectId, ...fields });
    this.acknowledgedWrites.push({ id, fields });
  }
}
