import assert from 'node:assert/strict';
import { test } from 'node:test';

import { difference } from 'es-toolkit';
import * as fc from 'fast-check';
import { z } from 'zod';

import { saveEntry } from '@/store/journal/journalThunks';
import { selectIsHistoryLoaded } from '@/store/sync/syncSelectors';

import { amountSteps } from './amountSteps';
import { assertJournal } from './assertJournal';
import { daySteps } from './daySteps';
import { environmentSteps } from './environmentSteps';
import type { ModelPhone } from './ModelPhone';
import { runAutoCloseJob, timeSource } from './modelServer';
import { assertConverged, createScenario, type Scenario, syncPhones } from './scenario';

const { MODEL_SEQUENCES, MODEL_SEED } = z
  .object({
    MODEL_SEQUENCES: z.coerce.number().int().positive().default(40),
    MODEL_SEED: z.coerce.number().int().default(1),
  })
  .parse(process.env);

const STEPS = { ...daySteps, ...amountSteps, ...environmentSteps };

/** Every other step has weight 1. */
const STEP_WEIGHTS = {
  tapClockButton: 8,
  correctTimes: 2,
  editEntry: 5,
  deleteEntry: 2,
  addExpense: 3,
  editExpense: 2,
  goOffline: 3,
  loseEveryResponse: 3,
  reconnectAndSync: 7,
  addNetworkFault: 5,
  scheduleCrash: 4,
  advanceTime: 4,
};

const stepArbitrary = fc.tuple(
  fc.oneof(
    ...Object.keys(STEPS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: STEP_WEIGHTS[name] ?? 1,
    })),
  ),
  // 420 is divisible by the length of each list of options.
  fc.record({ phoneIndex: fc.nat(1), choice: fc.noBias(fc.nat(419)) }, { noNullPrototype: true }),
);

/** With or without a connection, a phone displays what it has saved or lists it as failed. */
function assertSavedRecordsDisplayed({ model }: Scenario, phone: ModelPhone): void {
  if (!selectIsHistoryLoaded(phone.state)) return;
  const visibleIds = [...phone.displayedIds, ...phone.failedIds];
  const missingIds = difference(model.listCreatedIds(phone), visibleIds);
  assert.deepEqual(missingIds, [], `Saved records ${missingIds} are not displayed`);
}

async function runSteps(scenario: Scenario, steps): Promise<void> {
  const { phones, model, projects } = scenario;
  for (const [index, [name, { phoneIndex, choice }]] of steps.entries()) {
    const uniqueKrw = (index + 1) * 1000;
    await STEPS[name]({ scenario, model, projects, phone: phones[phoneIndex], choice, uniqueKrw });
    for (const phone of phones) {
      assertSavedRecordsDisplayed(scenario, phone);
      if (!phone.hasUncommittedWrites) model.markCommitted(phone);
    }
  }
}

async function checkSequence(steps): Promise<void> {
  const scenario = await createScenario();
  const { phones, model } = scenario;

  await runSteps(scenario, steps);
  await runAutoCloseJob();
  await syncPhones(phones);

  const journal = await assertConverged(phones);
  const failedItems = phones.flatMap((phone) => phone.failedItems);
  // Every step's input is valid, so the server may refuse only a second open attendance.
  for (const { failure } of failedItems) assert.equal(failure.code, 'attendance_already_open');
  const failedIds = phones.flatMap((phone) => phone.failedIds);
  assertJournal(model, journal, failedIds, timeSource.now());
}

test(`two phones lose and duplicate nothing in ${MODEL_SEQUENCES} sequences`, async () => {
  const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });

  await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), {
    seed: MODEL_SEED,
    numRuns: MODEL_SEQUENCES,
    unbiased: true,
  });
});

test("a request that is repeated after a lost response keeps the other phone's edit", async () => {
  const { phones, projects } = await createScenario();
  const dayKey = { projectId: projects[0].id, date: '2026-03-31' };
  phones[0].network.signal = 'uplinkOnly';
  await phones[0].runAction(saveEntry(dayKey, { workUnits: 1 }));
  await phones[1].runAction(saveEntry(dayKey, { workUnits: 1.5 }));

  await syncPhones(phones);

  assert.equal((await assertConverged(phones)).journalEntries[0].workUnits, 1.5);
});
