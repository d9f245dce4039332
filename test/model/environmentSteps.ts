// None of these steps changes what the user is guaranteed, so none updates the model.
import assert from 'node:assert/strict';

import { autoCloseDueAttendances } from '@/store/attendance/attendanceThunks';

import { MS_PER_HOUR } from './JournalModel';
import { FAULT_TYPES } from './ModelNetwork';
import { backUpUser, revokeToken, runAutoCloseJob, timeSource } from './modelServer';
import { syncPhones } from './scenario';
import { chooseItem, type Steps } from './stepContext';

export const environmentSteps: Steps = {
  async goOffline({ phone }) {
    phone.network.signal = 'none';
  },

  async loseEveryResponse({ phone }) {
    phone.network.signal = 'uplinkOnly';
  },

  async reconnectAndSync({ phone }) {
    phone.network.signal = 'full';
    if (phone.state.session.token === null) await phone.signIn();
    await phone.runSync();
  },

  async addNetworkFault({ phone, choice }) {
    phone.network.addFault({
      type: chooseItem(FAULT_TYPES, choice),
      target: chooseItem(['write', 'write', 'pull'], choice),
      skipCount: chooseItem([0, 0, 0, 1, 2], choice),
    });
  },

  async revokeToken({ phone }) {
    await revokeToken(phone.state.session.token);
  },

  async scheduleCrash({ phone, choice }) {
    phone.keyValueStore.stopWritesAfter(choice % 7);
  },

  async reopenApp({ phone }) {
    await phone.restartApp();
    await phone.runAction(autoCloseDueAttendances());
  },

  async advanceTime({ choice }) {
    timeSource.advance(chooseItem([1, 3, 4, 9, 12, 16, 17], choice) * MS_PER_HOUR);
  },

  async advancePastAutoClose() {
    timeSource.advance(17 * MS_PER_HOUR);
    await runAutoCloseJob();
  },

  retryFailedItems: ({ phone }) => phone.retryFailedItems(),

  async signInAsOtherUser({ scenario, phone, choice }) {
    phone.keyValueStore.stopWritesAfter(choice % 7);
    await phone.signIn(`other-${phone.identifier}`);
    phone.keyValueStore.resumeWrites();
    await phone.runSync();
    if (phone.state.session.userId !== scenario.userId) {
      assert.deepEqual([...phone.displayedIds, ...phone.failedIds], []);
    }
    await phone.signIn();
    await phone.runSync();
  },

  async backUpDatabase({ scenario }) {
    scenario.restoreBackup = await backUpUser(scenario.userId);
  },

  /** The phones sync first: only what a phone has pulled can be recovered. */
  async restoreDatabase({ scenario: { phones, restoreBackup }, phone, choice }) {
    await syncPhones(phones);
    await restoreBackup();
    phone.keyValueStore.stopWritesAfter(choice % 20);
    await phone.runSync();
    await syncPhones(phones);
    // The user accepts each deletion and conflict that the recovery lists for review.
    for (const reviewingPhone of [...phones, ...phones]) await reviewingPhone.retryFailedItems();
    await syncPhones(phones);
  },
};
